export const apiHeaders = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

/** An uploaded file gets no script and no origin, whatever it holds. */
export const downloadHeaders = {
  'content-security-policy': "default-src 'none'; sandbox",
};

// React Native for Web writes its styles inline, and pdf.js decodes some
// pictures with WebAssembly. No script comes from anywhere but this server.
const contentPolicy = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self' data:",
  "connect-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export const pageHeaders = {
  'content-security-policy': contentPolicy,
  'cross-origin-opener-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};
