import { find } from "linkifyjs";

const WEB_SCHEME = /^https?:\/\//i;
const MAILTO_SCHEME = /^mailto:/i;
// Every address has a dot inside its host, a scheme or an "@".
const POSSIBLE_ADDRESS = /[.:@][^\s.]/;
// A scheme-less "notes.md" or "call mum.it can wait" is a file name or a missing space.
const AMBIGUOUS_HOST =
  /^[^./]+\.(?:md|zip|mov|py|sh|rs|it|is|in|to|so|no|do|at|as|be|by|my|am|pm|call|buy|new|now|next|book|today)$/i;

// Groups of digits on one line, separated by a space, dot or hyphen, or in parentheses.
const DIGIT_GROUPS = /\(?\+?\d+(?:(?:\)[ -]?|[ -]?\(|[ .-])\d+)*/g;
const MIN_PHONE_DIGITS = 7;
const MAX_PHONE_DIGITS = 15;
const CONTEXT_LENGTH = 24;
const PHONE_FORMATS = [
  /^\(?\+[1-9]/, // International: +44 7700 900123
  /^\(?0(?=(?:\D*\d){9,10}$)[1-9]/, // With a trunk prefix: 07700 900123
  /^(?:1[ .-])?(?:\([2-9]\d\d\) ?|[2-9]\d\d[ .-])[2-9]\d\d[ .-]\d{4}$/, // (212) 555-0142
  /^[2-9]\d\d-(?!\d\d[05]0)\d{4}$/, // 555-0142, but not the range 800-1200
];
const DATE = /^(?:\d{4}[.-]\d\d?[.-]\d\d?|\d\d?[ .-]\d\d?[ .-]\d{4})(?: |$)/;
const PHONE_PREFIX =
  /\b(?:call|ring|phone|tel|telephone|mobile|cell|whatsapp)(?: (?:number|no|on|at))?[.: ]*$/i;
const CODE_PREFIX =
  /(?:[\p{L}\d_/#=@-]|[$£€¥₹] ?|\d[,:]|\b(?:ref|reference|order|code|pin|password|account|acct|invoice|isbn|iban|policy|serial|tracking|booking|id|nhs|passport|card|meter)(?: (?:number|no))?(?: is)?[.:# ]*)$/iu;
const CODE_SUFFIX = /^(?:[\p{L}_%@]|[,:/-]\d|-\p{L}| ?[$£€¥₹](?!\d))/u;

function toAddressLink({ type, value, href, start, end }) {
  if (type === "email" || MAILTO_SCHEME.test(href)) {
    const [label] = value.replace(MAILTO_SCHEME, "").split("?");
    return { kind: "email", href: `mailto:${label}`, label, start, end };
  }
  if (!WEB_SCHEME.test(href) || AMBIGUOUS_HOST.test(value)) return null;
  const [authority] = href.replace(WEB_SCHEME, "").split(/[/\\?#]/);
  const host = authority.split("@").at(-1).toLowerCase();
  return {
    kind: "web",
    // Android matches a scheme in lower case only.
    href: href.replace(WEB_SCHEME, (scheme) => scheme.toLowerCase()),
    label: host.replace(/^www\./, ""),
    start,
    end,
  };
}

/** linkifyjs is slow, so it reads only the words that can hold an address. */
function listAddressLinks(text) {
  return [...text.matchAll(/\S+/g)]
    .filter(([word]) => POSSIBLE_ADDRESS.test(word))
    .flatMap(({ 0: word, index }) =>
      find(word, { defaultProtocol: "https" }).map((link) =>
        toAddressLink({
          ...link,
          start: index + link.start,
          end: index + link.end,
        }),
      ),
    )
    .filter(Boolean);
}

function isPhoneNumber(digitGroups, textBefore, textAfter) {
  const digitCount = digitGroups.replace(/\D/g, "").length;
  if (digitCount < MIN_PHONE_DIGITS || digitCount > MAX_PHONE_DIGITS)
    return false;
  if (DATE.test(digitGroups)) return false;
  if (CODE_PREFIX.test(textBefore) || CODE_SUFFIX.test(textAfter)) return false;
  return (
    PHONE_PREFIX.test(textBefore) ||
    PHONE_FORMATS.some((format) => format.test(digitGroups))
  );
}

function listPhoneLinks(text) {
  return [...text.matchAll(DIGIT_GROUPS)].flatMap(({ 0: match, index }) => {
    const label = match.includes(")") ? match : match.replace(/^\(/, "");
    const end = index + match.length;
    const start = end - label.length;
    const textBefore = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
    if (!isPhoneNumber(label, textBefore, text.slice(end, end + 3))) return [];
    // The trunk prefix in "+44 (0)20" is not dialled.
    const number = label.replace(/(\d ?)\(0\)/, "$1").replace(/[^\d+]/g, "");
    return [{ kind: "phone", href: `tel:${number}`, label, start, end }];
  });
}

/**
 * The web addresses, email addresses and phone numbers of `text`, in order, as
 * `{ kind, href, label, start, end }`. The scheme of `href` is http, https, mailto
 * or tel. The `label` of a web address is its host without "www.".
 */
export function listLinks(text) {
  const addresses = listAddressLinks(text);
  const phones = listPhoneLinks(text).filter(
    (phone) =>
      !addresses.some(
        ({ start, end }) => phone.start < end && start < phone.end,
      ),
  );
  return [...addresses, ...phones].sort((a, b) => a.start - b.start);
}

/** `listLinks(text)` with each `href` once. */
export function listDistinctLinks(text) {
  return [
    ...new Map(listLinks(text).map((link) => [link.href, link])).values(),
  ];
}

/** The `label` of the first web address in `text`, or null. */
export function findSiteName(text) {
  if (!POSSIBLE_ADDRESS.test(text)) return null;
  const link = listAddressLinks(text).find(({ href }) => WEB_SCHEME.test(href));
  return link?.label ?? null;
}
