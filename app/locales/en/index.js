import account from './account.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import errors from './errors';
import meetup from './meetup.json';
import nearby from './nearby.json';
import news from './news.json';
import safety from './safety.json';

export default { account, auth, chat, common, errors, meetup, nearby, news, safety };
