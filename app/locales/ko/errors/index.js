import account from './account.json';
import chat from './chat.json';
import input from './input.json';
import meetup from './meetup.json';
import nearby from './nearby.json';
import safety from './safety.json';
import service from './service.json';

export default { ...account, ...chat, ...input, ...meetup, ...nearby, ...safety, ...service };
