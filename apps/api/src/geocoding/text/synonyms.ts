import { isAscii } from './romanise.ts';
import { splitWords } from './words.ts';

// Synonyms apply to the query alone, so a change here needs no new import. Each comma-separated entry of a line
// also finds the line's entries in Latin letters. The entries in Indian scripts are model-written.

const ADDRESS_WORDS = `
  road, rd, marg, salai, rasta, रोड, मार्ग, सड़क, रस्ता, ರಸ್ತೆ, ರೋಡ್, சாலை, ரோடு, రోడ్, రోడ్డు, রোড
  street, st, theru, தெரு, ಬೀದಿ
  saint, st
  station, stn, sta, स्टेशन, स्थानक, ನಿಲ್ದಾಣ, ಸ್ಟೇಷನ್, நிலையம், ஸ்டேஷன், స్టేషన్, স্টেশন, സ്റ്റേഷൻ
  railway, rly, rail, train, रेलवे, रेल्वे, ರೈಲು, ರೈಲ್ವೆ, ரயில், இரயில், రైల్వే
  metro, subway, மெட்ரோ
  bus, बस, ಬಸ್, பேருந்து, பஸ்
  stand, adda, स्टैंड, ಸ್ಟ್ಯಾಂಡ್, స్టాండ్
  bus stand, busstand, బస్టాండ్
  airport, aerodrome, air port, hawai adda, हवाई अड्डा, एयरपोर्ट, विमानतळ, ವಿಮಾನ ನಿಲ್ದಾಣ, ಏರ್ಪೋರ್ಟ್
  airport, விமான நிலையம், విమానాశ్రయం, ఎయిర్పోర్ట్, বিমানবন্দর, വിമാനത്താവളം
  hospital, hosp, अस्पताल, रुग्णालय, ಆಸ್ಪತ್ರೆ, மருத்துவமனை, ఆసుపత్రి, হাসপাতাল, ആശുപത്രി
  temple, mandir, kovil, koil, devasthana, मंदिर, ದೇವಸ್ಥಾನ, ದೇವಾಲಯ, கோயில், ఆలయం
  market, mkt, bazaar, bazar, बाज़ार, ಮಾರುಕಟ್ಟೆ, சந்தை
  university, univ, विश्वविद्यालय, विद्यापीठ, vidyapeeth, ವಿಶ್ವವಿದ್ಯಾಲಯ, பல்கலைக்கழகம்
  college, clg, कॉलेज, ಕಾಲೇಜು, கல்லூரி, కళాశాల
  beach, chowpatty, chowpati, बीच, கடற்கரை
  lake, kere, talao, talav
  junction, jn, jct, jnc, signal
  terminus, terminal
  cantonment, cantt, cant
  international, intl
  nagar, ngr
  layout, lyt, badavane, लेआउट, ಲೇಔಟ್, லேஅவுட்
  town, टाउन, ಟೌನ್, டவுன்
  village, gaon, गांव, गाव
  new, नई, न्यू, ಹೊಸ
  old, पुरानी, ಹಳೆ
  block, blk, bk
  sector, sec, sect
  phase, ph, फेज
  extension, extn, ext
  apartment, apartments, apt, apts
  society, soc, chs
  building, bldg
  government, govt
  industrial, indl
  doctor, dr
  centre, center
  feet, foot, ft
  cross, x
  east, e, पूर्व
  west, w, पश्चिम
  1, i, first
  2, ii, second
  3, iii, third
  4, iv, fourth
  5, v, fifth
  6, vi, sixth
  7, vii, seventh
  8, viii, eighth
  9, ix, ninth`;

const CITY_NAMES = `
  bengaluru, bangalore, blr, blore
  mumbai, bombay
  chennai, madras
  kolkata, calcutta
  delhi, dilli
  hyderabad, hyd
  pune, poona
  gurugram, gurgaon
  mysuru, mysore
  mangaluru, mangalore
  belagavi, belgaum
  hubballi, hubli
  kalaburagi, gulbarga
  ballari, bellary
  vijayapura, bijapur
  shivamogga, shimoga
  tumakuru, tumkur
  thiruvananthapuram, trivandrum
  kochi, cochin
  kozhikode, calicut
  thrissur, trichur
  kollam, quilon
  alappuzha, alleppey
  kannur, cannanore
  palakkad, palghat
  puducherry, pondicherry, pondy
  tiruchirappalli, trichy
  thoothukudi, tuticorin
  thanjavur, tanjore
  udhagamandalam, ooty
  coimbatore, kovai
  visakhapatnam, vizag
  rajamahendravaram, rajahmundry
  vadodara, baroda
  ahmedabad, amdavad
  varanasi, banaras, benares
  prayagraj, allahabad
  ayodhya, faizabad
  sambhajinagar, aurangabad
  ahilyanagar, ahmednagar
  dharashiv, osmanabad
  guwahati, gauhati
  panaji, panjim`;

function buildSynonymIndex(lines: string[]): Map<string, string[]> {
  const synonymsByPhrase = new Map<string, string[]>();
  for (const entries of lines.map((line) => line.split(','))) {
    const synonyms = entries.filter(isAscii).map((entry) => splitWords(entry).join(''));
    for (const phrase of entries.map((entry) => splitWords(entry).join(' '))) {
      const allSynonyms = new Set([...(synonymsByPhrase.get(phrase) ?? []), ...synonyms]);
      synonymsByPhrase.set(
        phrase,
        [...allSynonyms].filter((synonym) => synonym !== phrase),
      );
    }
  }
  return synonymsByPhrase;
}

const SYNONYMS_BY_PHRASE = buildSynonymIndex((ADDRESS_WORDS + CITY_NAMES).trim().split('\n'));

/** Returns the synonyms of `phrase`, which is one or two normalised words. */
export function listSynonyms(phrase: string): string[] {
  return SYNONYMS_BY_PHRASE.get(phrase) ?? [];
}
