import type { Language } from '../common';

/**
 * Patterns of the obscenity package, without diacritics: `|` is a word boundary and `[x]` is
 * optional. A word that is ordinary in another language of the Camino is left out, such as "dick"
 * (German), "negro", "cono" and "Kike" (Spanish) or "retard" (French).
 */
export const ABUSIVE_WORD_PATTERNS: Record<Language, string> = {
  en: `fuck |cunt[s]| |bitch[e][s]| |whore[s]| |slut[s]| |asshole |arsehole |dickhead |shithead
    |cocksucker |wanker |twat[s]| |nigger |nigga[s]| |faggot |tranny| |retarded| |paki[s]|
    |blowjob |rapist[s]|`,
  es: `|puta[s]| |puto[s]| |hijoputa |hijaputa |hijueputa |gilipollas| |cabron[a][e][s]|
    |maricon[a][e][s]| |sudaca[s]| |negrata[s]| |malparid |pendej |follar[t][e]| |chupapollas|
    |soplapollas| |jodete|`,
  it: `fanculo| |stronz |cazzo| |coglion |puttana| |puttane| |troia| |troie| |mignott |frocio|
    |froci| |ricchion |terrone| |terroni| |pompino| |pompini| |rottinculo|`,
  de: `arschloch |hure[n]| |hurensohn |fotze[n]| |wichser |schlampe[n]| |fick[e][n]| |ficker|
    |verfickt |schwuchtel |neger[n]| |kanake[n]| |missgeburt |spast[i]| |drecksau| |nutte[n]|`,
};
