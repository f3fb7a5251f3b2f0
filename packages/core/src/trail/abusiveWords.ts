import type { Language } from '../common';

/**
 * Regular expressions that each match one whole word, in lower case and without diacritics. A word
 * that is ordinary in another language of the Camino is left out, such as "dick" (German), "negro",
 * "cono" and "Kike" (Spanish) or "retard" (French).
 */
export const ABUSIVE_WORD_PATTERNS: Record<Language, string> = {
  en: `.*fuck.* cunts? bitch(es)? whores? sluts? assholes? arseholes? dickheads? shitheads?
    cocksuckers? wankers? twats? niggers? niggas? faggots? tranny retarded pakis? blowjobs?`,
  es: `put[ao]s? hij(o|a|ue)putas? gilipollas cabron(as?|es)? maricon(as?|es)? sudacas? negratas?
    malparid[ao]s? pendej[ao]s? follar(te)? chupapollas soplapollas jodete`,
  it: `.*fanculo stronz[aeio] cazzo coglion[aei] puttan[ae] troi[ae] mignott[ae] frocio?
    ricchion[ei] terron[ei] pompin[io] rottinculo`,
  de: `arschloch(er)? huren? hurensohne? fotzen? wichser schlampen? fick(e|en|er)? verfickt.*
    schwuchteln? negern? kanaken? missgeburt(en)? spasti? drecksau nutten?`,
};
