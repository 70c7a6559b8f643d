const NAME = 'Beongae';
let shownCount = 0;

export const pageTitle = () => (shownCount > 0 ? `(${shownCount}) ${NAME}` : NAME);

export function showCountInTitle(count) {
  if (count === shownCount) return;
  shownCount = count;
  document.title = pageTitle();
}
