// Browsers have Intl.PluralRules, so the polyfill stays out of the web bundle.
