import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { LANGUAGES } from '../../rules/notifications.js';
import { encodingOf } from '../importing/encoding.js';
import { OperatorError } from '../runtime/OperatorError.js';

const WORDS = {
  ko: {
    policy: '번개 운영 정책과 개인정보 처리방침',
    deletion: '번개 계정 삭제',
    childSafety: '번개 아동 안전',
    operator: '운영자',
    smsProvider: '운영자가 계약한 문자 발송 업체',
    contact: '운영자 문의',
    noContact: '이 서버에는 운영자 연락처가 등록되어 있지 않아요.',
  },
  en: {
    policy: 'Beongae operating and privacy policy',
    deletion: 'Deleting your Beongae account',
    childSafety: 'Child safety on Beongae',
    operator: 'The operator',
    smsProvider: "the operator's text-message provider",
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

/** One of our own texts, with `values` in place of each `{name}`. */
async function readBuiltIn(name, values) {
  const fill = (text) => text.replace(/\{(\w+)\}/g, (_, key) => values[key]);
  const sections = await readSections(new URL(`texts/${name}.txt`, import.meta.url));
  return sections.map(({ title, paragraphs }) => ({ title, paragraphs: paragraphs.map(fill) }));
}

async function readOperatorPolicy(file) {
  const sections = await readSections(file).catch((error) => {
    throw new OperatorError(`The policy file ${file} cannot be read (${error.code}).`);
  });
  if (sections.length === 0) throw new OperatorError(`The policy file ${file} is empty.`);
  return sections;
}

async function documentsIn(language, settings) {
  const { policyFile, englishPolicyFile } = settings;
  const words = WORDS[language];
  const contact = settings.operatorContact ?? words.noContact;
  const values = {
    contact,
    privacyOfficer: settings.privacyOfficer ?? `${words.operator}: ${contact}`,
    smsProvider: settings.smsProvider ?? words.smsProvider,
  };
  const builtIn = (name) => readBuiltIn(`${name}.${language}`, values);
  // The built-in policy never stands beside the operator's, which it might contradict.
  const ownFile = (language === 'en' && englishPolicyFile) || policyFile || englishPolicyFile;
  const childSafety = await builtIn('childSafety');
  const policy = ownFile
    ? await readOperatorPolicy(ownFile)
    : [...(await builtIn('policy')), ...childSafety];
  const last = { title: words.contact, paragraphs: [contact] };
  return {
    policy: { title: words.policy, sections: [...policy, ...(await builtIn('credits')), last] },
    deletion: { title: words.deletion, sections: [...(await builtIn('deletion')), last] },
    childSafety: { title: words.childSafety, sections: childSafety },
  };
}

/** `{ ko, en }`, each with a `policy`, `deletion` and `childSafety` document of `{ title, sections }`. */
export async function readDocuments(settings) {
  const documents = {};
  for (const language of LANGUAGES) documents[language] = await documentsIn(language, settings);
  return documents;
}
