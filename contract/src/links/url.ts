import * as z from 'zod';
import { createRequiredTextSchema } from '../core';
import type { linksRefusals } from './refusals';

const MAX_URL_LENGTH = 2000;
// The lookahead excludes a host with a port, as in "example.org:8080/page".
const ANY_SCHEME = /^(?![^:/]+\.[^:/]+:\d+(?:[/?#]|$))[a-z][a-z\d+.-]*:/i;
const WEB_SCHEME = /^https?:/i;
const LEADING_DOMAIN = /^[^\s/.]+(\.[^\s/.]+)+(?:[/?#]|$)/;

function parseUrl(text: string): URL | null {
    if (!WEB_SCHEME.test(text) && !LEADING_DOMAIN.test(text)) return null;
    try {
        return new URL(WEB_SCHEME.test(text) ? text : `https://${text}`);
    } catch {
        return null;
    }
}

function normalizeUrl(text: string, context: z.RefinementCtx): string {
    function refuseUrl(code: keyof typeof linksRefusals): never {
        context.addIssue({ code: 'custom', message: code });
        return z.NEVER;
    }

    if (ANY_SCHEME.test(text) && !WEB_SCHEME.test(text))
        return refuseUrl('link_scheme_not_allowed');
    const url = parseUrl(text);
    if (!url) return refuseUrl('link_url_invalid');
    if (url.username || url.password) return refuseUrl('link_url_has_credentials');
    return url.href;
}

/** An http or https URL. An address without a scheme becomes https. */
export const linkUrlSchema = createRequiredTextSchema(MAX_URL_LENGTH)
    .transform(normalizeUrl)
    // Percent-encoding can lengthen the URL.
    .pipe(z.string().max(MAX_URL_LENGTH));

/** "example.org" for "https://www.example.org/page". */
export function getSiteName(url: string): string {
    return parseUrl(url)?.hostname.replace(/^www\./, '') ?? url;
}
