// Gives tests the built-ins that the app has on a phone, not Node's.
import * as fc from "fast-check";
import { URL, URLSearchParams } from "whatwg-url-minimum";

Object.assign(globalThis, { URL, URLSearchParams });

delete Intl.PluralRules;
delete Intl.Locale;
delete Intl.Segmenter;

fc.configureGlobal({ seed: 20270108 });
