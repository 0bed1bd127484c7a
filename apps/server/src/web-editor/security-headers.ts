import type { RequestHandler } from 'express';
import helmet from 'helmet';

const SELF = '\'self\'';
const NONE = '\'none\'';

/** sonner adds an empty `<style>` and then fills it. A browser test prints the right hashes. */
const TOAST_STYLES = [
  '\'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU=\'',
  '\'sha256-StEaX+se6YS7pqjzrzMIA0KaX9zF/8zAhvQXZAe5epY=\'',
];

/** The page runs nothing inline, loads and sends nothing elsewhere, and cannot be framed. */
export function securityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: NONE,
        scriptSrc: SELF,
        styleSrc: [SELF, ...TOAST_STYLES],
        imgSrc: SELF,
        connectSrc: SELF,
        manifestSrc: SELF,
        baseUri: NONE,
        formAction: NONE,
        frameAncestors: NONE,
        requireTrustedTypesFor: '\'script\'',
      },
    },
    xFrameOptions: { action: 'deny' },
  });
}
