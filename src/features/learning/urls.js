const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]/i;
// Pages create frames with these addresses, which load nothing from a network.
const EMPTY_DOCUMENT_URLS = ['about:blank', 'about:srcdoc'];

export const isHttpsUrl = url => HTTPS_URL_PATTERN.test(url);

export const isAllowedPageUrl = url =>
  isHttpsUrl(url) || EMPTY_DOCUMENT_URLS.includes(url);
