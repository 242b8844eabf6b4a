import {ARTICLE_IDS} from '../articleIds';
import {atLeast, atMost} from './phrases';
import {added, kept, revisedCategory, under} from './revise';

const NO_COUNTER = {
  en: 'There is no counter or desk for visitors.',
  hi: 'आने वालों के लिए कोई काउंटर या मेज़ नहीं है।',
  ml: 'സന്ദർശകർക്കായി കൗണ്ടറോ മേശയോ ഇല്ല.',
};

export const serviceCounters = revisedCategory('service_counters', {
  spots: {noun: {en: 'counter', hi: 'काउंटर', ml: 'കൗണ്ടർ'}, rule: 'any'},
  questions: [
    kept('service_counters.height', {
      criteria: {
        yes: {
          en: 'The top is no more than 800 mm high. Measure the lowest part of this counter where staff serve.',
          hi: 'ऊपरी सतह अधिकतम 800 मिमी ऊँची है। इस काउंटर का वह सबसे नीचा हिस्सा नापें जहाँ कर्मचारी सेवा देते हैं।',
          ml: 'മുകൾഭാഗത്തിന് പരമാവധി 800 മി.മീ. ഉയരം. ഈ കൗണ്ടറിൽ ജീവനക്കാർ സേവനം നൽകുന്ന ഏറ്റവും താഴ്ന്ന ഭാഗം അളക്കുക.',
        },
        partial: atMost(800, 915),
        na: NO_COUNTER,
      },
      measure: {unit: 'mm', yes: {max: 800}, partial: {max: 915}, plausible: {min: 400, max: 2000}},
    }),
    kept('service_counters.knee_space', {
      criteria: {
        partial: atLeast(620, 680),
        no: {
          en: 'It is less, or the front is closed down to the floor.',
          hi: 'इससे कम है, या सामने का हिस्सा फ़र्श तक बंद है।',
          ml: 'അതിലും കുറവാണ്, അല്ലെങ്കിൽ മുൻവശം തറ വരെ അടച്ചതാണ്.',
        },
      },
      dependsOn: under('service_counters.height', 'na'),
    }),
    kept('service_counters.deaf_visitors', {
      criteria: {
        no: {
          en: 'They will only speak, or ask the visitor to bring someone.',
          hi: 'वे केवल बोलकर बात करते हैं, या किसी को साथ लाने को कहते हैं।',
          ml: 'അവർ സംസാരിക്കുക മാത്രമേ ചെയ്യൂ, അല്ലെങ്കിൽ ആരെയെങ്കിലും കൂട്ടിവരാൻ പറയും.',
        },
        na: {
          en: 'No staff serve visitors here.',
          hi: 'यहाँ आने वालों को सेवा देने वाले कर्मचारी नहीं हैं।',
          ml: 'സന്ദർശകർക്ക് സേവനം നൽകാൻ ഇവിടെ ജീവനക്കാരില്ല.',
        },
      },
      critical: true,
      barrier: {
        en: 'Staff cannot serve a deaf visitor',
        hi: 'कर्मचारी बधिर व्यक्ति को सेवा नहीं दे पाते',
        ml: 'ബധിരർക്ക് സേവനം നൽകാൻ ജീവനക്കാർക്കാകില്ല',
      },
    }),
    kept('service_counters.hearing_loop', {
      criteria: {
        partial: {
          en: 'It works, but has no sign.',
          hi: 'लूप चालू है, पर चिह्न नहीं है।',
          ml: 'പ്രവർത്തിക്കുന്നുണ്ട്, എന്നാൽ ചിഹ്നമില്ല.',
        },
        na: NO_COUNTER,
      },
    }),
    added({
      key: 'service_counters.waiting_seats',
      text: {
        en: 'Are there seats for people who wait at this counter?',
        hi: 'क्या इस काउंटर पर इंतज़ार करने वालों के लिए सीटें हैं?',
        ml: 'ഈ കൗണ്ടറിൽ കാത്തുനിൽക്കുന്നവർക്ക് ഇരിപ്പിടങ്ങൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'In sight of the counter there are seats 450 to 500 mm high, some with a back and armrests.',
          hi: 'जहाँ से काउंटर दिखता है वहाँ 450 से 500 मिमी ऊँची सीटें हैं, कुछ में पीठ और हत्थे हैं।',
          ml: 'കൗണ്ടർ കാണാവുന്നിടത്ത് 450 മുതൽ 500 മി.മീ. വരെ ഉയരമുള്ള ഇരിപ്പിടങ്ങളുണ്ട്; ചിലതിന് ചാരും കൈത്താങ്ങുമുണ്ട്.',
        },
        partial: {
          en: 'There are seats, but a person with weak legs would struggle to get up from them.',
          hi: 'सीटें हैं, पर कमज़ोर पैरों वाले व्यक्ति के लिए उनसे उठना कठिन होगा।',
          ml: 'ഇരിപ്പിടങ്ങളുണ്ട്, എന്നാൽ കാലിനു ബലക്കുറവുള്ളയാൾക്ക് അവയിൽനിന്ന് എഴുന്നേൽക്കാൻ പ്രയാസമാകും.',
        },
        na: {
          en: 'Nobody has to wait here.',
          hi: 'यहाँ किसी को इंतज़ार नहीं करना पड़ता।',
          ml: 'ഇവിടെ ആരും കാത്തുനിൽക്കേണ്ടിവരാറില്ല.',
        },
      },
      fix: {
        en: 'Put chairs with backs and armrests in sight of the counter, with a space for a wheelchair beside them.',
        hi: 'जहाँ से काउंटर दिखे वहाँ पीठ और हत्थों वाली कुर्सियाँ रखें और उनके पास व्हीलचेयर की जगह छोड़ें।',
        ml: 'കൗണ്ടർ കാണാവുന്നിടത്ത് ചാരും കൈത്താങ്ങുമുള്ള കസേരകൾ ഇടുക; അരികിൽ വീൽചെയറിന് ഇടം വിടുക.',
      },
      weight: 1,
      effort: 'repair',
      needs: ['mobility'],
      articleId: ARTICLE_IDS.serviceCounters,
    }),
    kept('service_counters.drinking_water', {
      criteria: {
        partial: {
          en: 'There is no step, but the tap is higher or must be gripped.',
          hi: 'सीढ़ी नहीं है, पर नल ऊँचा है या पकड़कर घुमाना पड़ता है।',
          ml: 'പടിയില്ല, എന്നാൽ ടാപ്പ് ഉയരത്തിലാണ്, അല്ലെങ്കിൽ പിടിച്ചു തിരിക്കണം.',
        },
        na: {
          en: 'No visitor is offered water near this counter.',
          hi: 'इस काउंटर के पास किसी के लिए भी पानी नहीं है।',
          ml: 'ഈ കൗണ്ടറിനടുത്ത് ആർക്കും കുടിവെള്ളം നൽകുന്നില്ല.',
        },
      },
    }),
  ],
});
