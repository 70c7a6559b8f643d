/** In a browser: whether the server marked its page with `demo` or `phone-app`. */
export const hasPageFlag = (flag) =>
  document.querySelector(`meta[name=flags][content~="${flag}"]`) !== null;
