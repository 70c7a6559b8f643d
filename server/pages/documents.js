import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { LANGUAGES } from '../../rules/notifications.js';
import { encodingOf } from '../importing/encoding.js';
import { OperatorError } from '../runtime/OperatorError.js';

const WORDS = {
  ko: {
    policy: '번개 운영 정책과 개인정보 처리방침',
    deletion: '번개 계정 삭제',
    contact: '운영자 문의',
    noContact: '이 서버에는 운영자 연락처가 등록되어 있지 않아요.',
  },
  en: {
    policy: 'Beongae operating and privacy policy',
    deletion: 'Deleting your Beongae account',
    contact: 'Contact the operator',
    noContact: "This server's operator has not given a contact.",
  },
};

/** A line that starts with `#` is a heading, and every other line a paragraph. */
async function readSections(file) {
  const bytes = await readFile(file);
  const sections = [];
  for (const line of iconv.decode(bytes, encodingOf(bytes)).match(/\S.*/g) ?? []) {
    const title = line.match(/^#+\s*(.*)/)?.[1].trim();
    if (title || sections.length === 0) sections.push({ title: title ?? '', paragraphs: [] });
    if (title === undefined) sections.at(-1).paragraphs.push(line.trim());
  }
  return sections;
}

async function readOperatorPolicy(file) {
  const sections = await readSections(file).catch((error) => {
    throw new OperatorError(`The policy file ${file} cannot be read (${error.code}).`);
  });
  if (sections.length === 0) throw new OperatorError(`The policy file ${file} is empty.`);
  return sections;
}

async function documentsIn(language, { policyFile, englishPolicyFile, operatorContact }) {
  const words = WORDS[language];
  const builtIn = (name) => readSections(new URL(`texts/${name}.${language}.txt`, import.meta.url));
  // The built-in policy never stands beside the operator's, which it might contradict.
  const ownFile = (language === 'en' && englishPolicyFile) || policyFile || englishPolicyFile;
  const policy = await (ownFile ? readOperatorPolicy(ownFile) : builtIn('policy'));
  const contact = { title: words.contact, paragraphs: [operatorContact ?? words.noContact] };
  return {
    policy: { title: words.policy, sections: [...policy, ...(await builtIn('credits')), contact] },
    deletion: { title: words.deletion, sections: [...(await builtIn('deletion')), contact] },
  };
}

/** `{ ko, en }`, each with a `policy` and a `deletion` document of `{ title, sections }`. */
export async function readDocuments(settings) {
  const documents = {};
  for (const language of LANGUAGES) documents[language] = await documentsIn(language, settings);
  return documents;
}
