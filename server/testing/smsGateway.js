import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** An operator's SMS gateway on loopback. `texts` lists what it was asked to send. */
export async function startSmsGateway() {
  const texts = [];
  const answers = [];
  const server = createServer(async (request, response) => {
    texts.push({ ...(await json(request)), authorization: request.headers.authorization });
    const answer = answers.shift() ?? (() => response.end());
    answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/sms`,
    texts,
    answerNextWith: (answer) => answers.push(answer),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
