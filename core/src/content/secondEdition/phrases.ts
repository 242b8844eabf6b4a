import type {LocalizedText} from '../../schemas/fields';
import type {Question} from '../../schemas/questionSet';
import {CHECKLIST} from '../questions/sources';

/** The Partial of a least size. */
export function atLeast(partial: number, yes: number): LocalizedText {
  return {
    en: `At least ${partial} mm, but under ${yes} mm.`,
    hi: `कम से कम ${partial} मिमी, पर ${yes} मिमी से कम।`,
    ml: `${partial} മി.മീ. എങ്കിലും ഉണ്ട്, എന്നാൽ ${yes} മി.മീ. തികയില്ല.`,
  };
}

/** The Partial of a greatest height. */
export function atMost(yes: number, partial: number): LocalizedText {
  return {
    en: `Over ${yes} mm, but no more than ${partial} mm.`,
    hi: `${yes} मिमी से अधिक, पर ${partial} मिमी से अधिक नहीं।`,
    ml: `${yes} മി.മീ. കവിയുന്നു, എന്നാൽ ${partial} മി.മീ. കവിയുന്നില്ല.`,
  };
}

/** The Partial of a height that can be too low or too high. */
export function within(min: number, max: number): LocalizedText {
  return {
    en: `Outside that range, but within ${min} to ${max} mm.`,
    hi: `उस सीमा से बाहर, पर ${min} से ${max} मिमी के भीतर।`,
    ml: `ആ പരിധിക്കു പുറത്താണ്, എന്നാൽ ${min} മുതൽ ${max} മി.മീ. വരെ.`,
  };
}

/** Every slope is judged alike. Beyond 1:8, even a helper cannot push a wheelchair up safely. */
export const SLOPE = {
  measure: {unit: 'slope', yes: {min: 12}, partial: {min: 8}, guide: 'ramp_slope'},
  criteria: {
    yes: {
      en: '1:12 or gentler on the steepest stretch: the level length is at least 12 times the rise.',
      hi: 'सबसे तेज़ हिस्से पर 1:12 या उससे हल्की: समतल लंबाई ऊँचाई की कम से कम 12 गुना है।',
      ml: 'ഏറ്റവും കുത്തനെയുള്ള ഭാഗത്തും ചരിവ് 1:12 കവിയുന്നില്ല: തിരശ്ചീന നീളം ഉയരത്തിന്റെ 12 മടങ്ങെങ്കിലും ഉണ്ട്.',
    },
    partial: {
      en: 'Steeper than 1:12, but no steeper than 1:8.',
      hi: '1:12 से तेज़, पर 1:8 से तेज़ नहीं।',
      ml: 'ചരിവ് 1:12 കവിയുന്നു, എന്നാൽ 1:8 കവിയുന്നില്ല.',
    },
  },
} satisfies Partial<Question>;

/** Whether there are rails, on a ramp or on stairs. Their height is a question of its own. */
export const RAILS = {
  yes: {
    en: 'A firm rail runs the whole length on both sides.',
    hi: 'दोनों ओर पूरी लंबाई में मज़बूत रेलिंग है।',
    ml: 'ഇരുവശത്തും മുഴുനീളത്തിൽ ഉറപ്പുള്ള കൈവരിയുണ്ട്.',
  },
  partial: {
    en: 'Only one side has such a rail, so a person with one strong arm can hold on in only one direction.',
    hi: 'ऐसी रेलिंग एक ही ओर है, इसलिए जिसका एक ही हाथ मज़बूत है वह एक ही दिशा में पकड़ सकता है।',
    ml: 'ഒരു വശത്തേ അത്തരം കൈവരിയുള്ളൂ. ഒരു കൈക്കു മാത്രം ബലമുള്ളയാൾക്ക് ഒരു ദിശയിലേ പിടിക്കാനാകൂ.',
  },
  no: {
    en: 'There is no rail, or the rails are loose or stop short.',
    hi: 'रेलिंग नहीं है, या ढीली या अधूरी है।',
    ml: 'കൈവരിയില്ല, അല്ലെങ്കിൽ ഉള്ളവ ഇളകുന്നതോ മുഴുനീളമില്ലാത്തതോ ആണ്.',
  },
};

export const RAIL_HEIGHT = {
  criteria: {
    yes: {
      en: '760 to 900 mm from the ramp or step edge to the top of the rail. With two rails, measure the one nearer that range.',
      hi: 'रैंप या पायदान के किनारे से रेलिंग के ऊपर तक 760 से 900 मिमी। दो रेलिंग हों तो इस सीमा के पास वाली नापें।',
      ml: 'റാമ്പിൽനിന്നോ പടിയുടെ വക്കിൽനിന്നോ കൈവരിയുടെ മുകൾഭാഗം വരെ 760 മുതൽ 900 മി.മീ. വരെ. രണ്ടു കൈവരിയുണ്ടെങ്കിൽ ഈ പരിധിയോട് അടുത്തത് അളക്കുക.',
    },
    partial: within(700, 1000),
  },
  fix: {
    en: 'Fix the rails at 760 mm and 900 mm, for short and tall people.',
    hi: 'छोटे और लंबे कद वालों के लिए रेलिंग 760 मिमी और 900 मिमी पर लगाएँ।',
    ml: 'ഉയരം കുറഞ്ഞവർക്കും കൂടിയവർക്കുമായി കൈവരികൾ 760 മി.മീ., 900 മി.മീ. ഉയരങ്ങളിൽ ഉറപ്പിക്കുക.',
  },
  measure: {unit: 'mm', yes: {min: 760, max: 900}, partial: {min: 700, max: 1000}},
  weight: 1,
  effort: 'repair',
  needs: ['mobility'],
  source: CHECKLIST,
} satisfies Partial<Question>;
