import sharp from 'sharp';

export const canvas = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } });

/** `upload` sets someone's photo and resolves to the reply's body; `download` to the whole reply. */
export const portraitsOn = (server) => ({
  async upload({ token }, body, type = 'image/jpeg') {
    const { payload } = await server.http.inject({
      method: 'PUT',
      url: '/api/me/photo',
      headers: { authorization: `Bearer ${token}`, ...(type && { 'content-type': type }) },
      payload: body,
    });
    return JSON.parse(payload);
  },
  download: (photoUrl) => server.http.inject(photoUrl),
});
