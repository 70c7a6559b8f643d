import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** An operator's SMS gateway on loopback. `texts` lists what it was asked to send. */
export async function startSmsGateway() {
  const texts = [];
  const answers = [];
  let usualAnswer = (response) => response.end();
  const server = createServer(async (request, response) => {
    const body = await json(request);
    texts.push({ ...body, authorization: request.headers.authorization });
    const answer = answers.shift() ?? usualAnswer;
    answer(response, { ...body, key: request.headers['idempotency-key'] });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/sms`,
    texts,
    answerNextWith: (answer) => answers.push(answer),
    answerAllWith: (answer) => (usualAnswer = answer),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
