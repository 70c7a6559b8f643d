export const canShare = () => 'share' in navigator;

export const shareLink = (content) =>
  navigator.share(content).catch((error) => {
    // That is how a browser reports that the user closed the sheet.
    if (error.name !== 'AbortError') throw error;
  });
