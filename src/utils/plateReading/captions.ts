import type { TextLine } from '@/device/camera';

import type { Country } from './formats';
import { removeSeparators } from './plateText';

export interface Word {
  line: TextLine;
  text: string;
}

/** Words printed on plates and vehicles. Each is too long to be a group of a known format. */
const CAPTION_WORDS = new Set(
  `
  FEDERAL REPUBLIC NIGERIA CENTRE CENTER EXCELLENCE UNITY COMMERCE GATEWAY
  ABIA ABUJA ADAMAWA AKWA ANAMBRA BAUCHI BAYELSA BENUE BORNO DELTA EBONYI EKITI
  ENUGU GOMBE JIGAWA KADUNA KANO KATSINA KEBBI KOGI KWARA LAGOS NASARAWA NIGER
  OGUN ONDO OSUN PLATEAU RIVER RIVERS SOKOTO TARABA YOBE ZAMFARA

  STATE COUNTY SUNSHINE EMPIRE GARDEN EXCELSIOR LINCOLN
  ALABAMA ALASKA ARIZONA ARKANSAS CALIFORNIA CAROLINA COLORADO COLUMBIA
  CONNECTICUT DAKOTA DELAWARE FLORIDA GEORGIA HAMPSHIRE HAWAII IDAHO ILLINOIS
  INDIANA IOWA JERSEY KANSAS KENTUCKY LOUISIANA MAINE MARYLAND MASSACHUSETTS
  MEXICO MICHIGAN MINNESOTA MISSISSIPPI MISSOURI MONTANA NEBRASKA NEVADA OHIO
  OKLAHOMA OREGON PENNSYLVANIA RHODE TENNESSEE TEXAS UTAH VERMONT VIRGINIA
  WASHINGTON WISCONSIN WYOMING YORK

  INDIA FRANCE DEUTSCHLAND ENGLAND SCOTLAND WALES CYMRU

  AUDI BENZ CHEVROLET CITROEN FORD HONDA HYUNDAI IVECO LEXUS MAHINDRA MAZDA
  MERCEDES NISSAN PEUGEOT RENAULT SCANIA SUZUKI TATA TOYOTA VAUXHALL VOLVO
  `
    .trim()
    .split(/\s+/),
);

/** The British standard's mark, which would pass for a German plate. */
const STANDARD_MARK = /^BSAU145[A-Z]?$/;
const COUNTRY_BAND = /^(CYM|D|ENG|EU|F|GB|IND|NG|NGR|SCO|UK|USA)$/;
const FRENCH_DEPARTMENT = /^(\d\d|2A|2B|97\d)$/;
const LONG_WORD = /^\p{L}{5,}$/u;

export function hasDigit(text: string): boolean {
  return /\p{Nd}/u.test(text);
}

/** Returns the `words` of one line that can be part of a plate. */
export function removeCaptions(words: string[]): string[] {
  const text = words.join('');
  const remainingWords = words.filter((word) => !CAPTION_WORDS.has(word));
  const isSlogan = remainingWords.length < words.length && !hasDigit(text);
  return isSlogan || text === 'IND' || STANDARD_MARK.test(text)
    ? []
    : remainingWords;
}

/** True when a word beside a plate in `country`'s format cannot be a part of it. */
export function isDecoration({ line, text }: Word, country: Country): boolean {
  return (
    COUNTRY_BAND.test(text) ||
    LONG_WORD.test(text) ||
    LONG_WORD.test(removeSeparators(line.text)) ||
    (country === 'FR' && FRENCH_DEPARTMENT.test(text))
  );
}
