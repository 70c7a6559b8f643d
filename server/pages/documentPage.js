import escapeHtml from 'escape-html';

const STYLE = `
  body { max-width: 40rem; margin: 0 auto; padding: 1rem 1.25rem 3rem; background: #fafafa;
    color: #111111; font: 1rem/1.6 system-ui, sans-serif; word-break: keep-all;
    overflow-wrap: anywhere }
  a { display: inline-block; padding: 0.6rem 1rem 0.6rem 0; color: #4f46e5; font-weight: 600 }
  h1 { margin-top: 2rem; font-size: 1.5rem; line-height: 1.3 }
  h2 { margin-bottom: 0; font-size: 1.1rem }
  p { margin: 0.5rem 0; color: #373737 }`;

const tag = (name, text) => (text ? `<${name}>${escapeHtml(text)}</${name}>` : '');

const section = ({ title, paragraphs }) =>
  [tag('h2', title), ...paragraphs.map((text) => tag('p', text))].join('\n');

const article = ([language, { title, sections }]) =>
  `<article id="${language}" lang="${language}">
${tag('h1', title)}
${sections.map(section).join('\n')}
</article>`;

/** One page with a document in both languages, for readers without sign-in or scripts. */
export const documentPage = (versions) => `<!doctype html>
<html lang="ko">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${tag('title', `${versions.ko.title} · ${versions.en.title}`)}
<style>${STYLE}</style>
<nav><a href="/">번개 Beongae</a><a href="#ko">한국어</a><a href="#en" lang="en">English</a></nav>
<main>
${Object.entries(versions).map(article).join('\n')}
</main>
</html>`;
