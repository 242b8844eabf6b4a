import type {Question} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {CHECKLIST} from '../questions/sources';
import {added, kept, revisedCategory, under} from './revise';

const ALARM = {
  weight: 2,
  critical: true,
  hazard: true,
  effort: 'repair',
  articleId: ARTICLE_IDS.emergencyExits,
  source: CHECKLIST,
} satisfies Partial<Question>;

export const emergencyExits = revisedCategory('emergency_exits', {
  spots: {noun: {en: 'exit', hi: 'निकास', ml: 'രക്ഷാമാർഗം'}, rule: 'all'},
  questions: [
    kept('emergency_exits.step_free', {
      text: {
        en: 'Does this exit lead to a safe place without steps?',
        hi: 'क्या यह निकास बिना सीढ़ी के सुरक्षित जगह तक ले जाता है?',
        ml: 'ഈ രക്ഷാമാർഗത്തിലൂടെ സുരക്ഷിതസ്ഥാനത്തേക്ക് പടിയില്ലാത്ത വഴി ഉണ്ടോ?',
      },
      criteria: {
        no: {
          en: 'There are steps, or the exit is locked or blocked.',
          hi: 'सीढ़ियाँ हैं, या निकास पर ताला या रुकावट है।',
          ml: 'പടികളുണ്ട്, അല്ലെങ്കിൽ വാതിൽ പൂട്ടിയതോ തടസ്സപ്പെട്ടതോ ആണ്.',
        },
      },
      hazard: true,
      barrier: {
        en: 'An emergency exit has steps or is blocked',
        hi: 'एक आपातकालीन निकास पर सीढ़ियाँ या रुकावट',
        ml: 'ഒരു രക്ഷാമാർഗത്തിൽ പടികളോ തടസ്സമോ ഉണ്ട്',
      },
    }),
    kept('emergency_exits.width', {
      criteria: {
        yes: {
          en: 'At least 1200 mm clear, with every half that opens without a key.',
          hi: 'बिना चाबी खुलने वाले सब पल्ले खोलने पर कम से कम 1200 मिमी खाली जगह।',
          ml: 'താക്കോലില്ലാതെ തുറക്കാവുന്ന എല്ലാ പാളിയും തുറന്നാൽ 1200 മി.മീ. വീതിയെങ്കിലും.',
        },
      },
    }),
    added({
      ...ALARM,
      key: 'emergency_exits.alarm_sound',
      text: {
        en: 'Is there a fire alarm that can be heard?',
        hi: 'क्या आग का ऐसा अलार्म है जो सुनाई दे?',
        ml: 'കേൾക്കാൻ കഴിയുന്ന ഫയർ അലാറം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'The public rooms and toilets that this exit serves have sounders, and staff confirm that they work. Never set the alarm off yourself.',
          hi: 'इस निकास से जुड़े सार्वजनिक कमरों और शौचालयों में सायरन हैं, और कर्मचारी बताते हैं कि वे चालू हैं। अलार्म खुद कभी न बजाएँ।',
          ml: 'ഈ രക്ഷാമാർഗം ഉപയോഗിക്കേണ്ട പൊതുമുറികളിലും ശുചിമുറികളിലും സൈറണുണ്ട്; പ്രവർത്തിക്കുന്നുവെന്ന് ജീവനക്കാർ ഉറപ്പുപറയുന്നു. അലാറം സ്വയം അടിപ്പിക്കരുത്.',
        },
        partial: {
          en: 'It works, but some of those rooms are out of earshot.',
          hi: 'अलार्म चालू है, पर कुछ कमरों तक आवाज़ नहीं पहुँचती।',
          ml: 'പ്രവർത്തിക്കുന്നുണ്ട്, എന്നാൽ ചില മുറികളിൽ കേൾക്കില്ല.',
        },
        na: {
          en: 'The site is one room, where staff can see every visitor.',
          hi: 'पूरा स्थान एक ही कमरा है, जहाँ कर्मचारी हर आने वाले को देख सकते हैं।',
          ml: 'സ്ഥാപനം ഒറ്റമുറിയാണ്; ജീവനക്കാർക്ക് എല്ലാ സന്ദർശകരെയും കാണാം.',
        },
      },
      fix: {
        en: 'Fit or mend a fire alarm that is heard in every public room and toilet, and test it regularly.',
        hi: 'आग का ऐसा अलार्म लगाएँ या ठीक कराएँ जो हर सार्वजनिक कमरे और शौचालय में सुनाई दे, और उसे नियमित जाँचें।',
        ml: 'എല്ലാ പൊതുമുറിയിലും ശുചിമുറിയിലും കേൾക്കുന്ന ഫയർ അലാറം വയ്ക്കുകയോ നന്നാക്കുകയോ ചെയ്യുക; പതിവായി പരിശോധിക്കുക.',
      },
      barrier: {
        en: 'Public rooms with no working fire alarm',
        hi: 'सार्वजनिक कमरे, जिनमें आग का चालू अलार्म नहीं',
        ml: 'പ്രവർത്തിക്കുന്ന ഫയർ അലാറമില്ലാത്ത പൊതുമുറികൾ',
      },
      needs: ['vision'],
    }),
    added({
      ...ALARM,
      key: 'emergency_exits.alarm_light',
      text: {
        en: 'Does the fire alarm also flash, for a deaf person?',
        hi: 'क्या बधिर व्यक्ति के लिए आग के अलार्म में चमकती बत्ती भी है?',
        ml: 'ബധിരർക്കായി ഫയർ അലാറത്തിൽ മിന്നുന്ന ലൈറ്റും ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'The same rooms and toilets have flashing lights, and staff confirm that they work.',
          hi: 'उन्हीं कमरों और शौचालयों में चमकती बत्तियाँ हैं, और कर्मचारी बताते हैं कि वे चालू हैं।',
          ml: 'അതേ മുറികളിലും ശുചിമുറികളിലും മിന്നുന്ന ലൈറ്റുണ്ട്; പ്രവർത്തിക്കുന്നുവെന്ന് ജീവനക്കാർ ഉറപ്പുപറയുന്നു.',
        },
        partial: {
          en: 'Only some of them have a flashing light.',
          hi: 'उनमें से कुछ में ही चमकती बत्ती है।',
          ml: 'അവയിൽ ചിലതിലേ മിന്നുന്ന ലൈറ്റുള്ളൂ.',
        },
        no: {
          en: 'The alarm can only be heard.',
          hi: 'अलार्म केवल सुनाई देता है।',
          ml: 'അലാറം കേൾക്കാൻ മാത്രമേ കഴിയൂ.',
        },
      },
      fix: {
        en: 'Add flashing lights to the alarm, starting with toilets and other places where a person may be alone.',
        hi: 'अलार्म में चमकती बत्तियाँ जोड़ें, पहले शौचालयों और उन जगहों पर जहाँ कोई अकेला हो सकता है।',
        ml: 'അലാറത്തിൽ മിന്നുന്ന ലൈറ്റുകൾ ചേർക്കുക; ആദ്യം ശുചിമുറികളിലും ഒരാൾ തനിച്ചാകാവുന്ന മറ്റിടങ്ങളിലും.',
      },
      barrier: {
        en: 'A fire alarm that a deaf person would miss',
        hi: 'आग का अलार्म, जिसका बधिर व्यक्ति को पता नहीं चलेगा',
        ml: 'ബധിരർ അറിയാതെപോകുന്ന ഫയർ അലാറം',
      },
      needs: ['hearing'],
      dependsOn: under('emergency_exits.alarm_sound', 'no'),
    }),
    kept('emergency_exits.signs'),
    added({
      key: 'emergency_exits.refuge',
      text: {
        en: 'Do the upper floors have a refuge area to wait for help?',
        hi: 'क्या ऊपर की मंज़िलों पर मदद का इंतज़ार करने की सुरक्षित जगह है?',
        ml: 'മുകൾനിലകളിൽ സഹായം കാത്തിരിക്കാൻ സുരക്ഷിത ഇടം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Each floor that escapes by this exit has a marked space for a wheelchair by the stairs, behind a fire door or in the open air, with a way to call for help.',
          hi: 'इस निकास से जुड़ी हर मंज़िल पर सीढ़ी के पास, आग रोकने वाले दरवाज़े के पीछे या खुले में, व्हीलचेयर की चिह्नित जगह है, जहाँ से मदद बुला सकते हैं।',
          ml: 'ഈ രക്ഷാമാർഗം ഉപയോഗിക്കേണ്ട ഓരോ നിലയിലും കോണിക്കരികിൽ, തീ തടയുന്ന വാതിലിനു പിന്നിലോ തുറസ്സിലോ, വീൽചെയറിന് അടയാളപ്പെടുത്തിയ ഇടമുണ്ട്; സഹായം വിളിക്കാനും മാർഗമുണ്ട്.',
        },
        partial: {
          en: 'Each has such a space, but no way to call for help from it.',
          hi: 'हर मंज़िल पर ऐसी जगह है, पर वहाँ से मदद बुलाने का साधन नहीं है।',
          ml: 'ഓരോ നിലയിലും അത്തരം ഇടമുണ്ട്, എന്നാൽ അവിടെനിന്ന് സഹായം വിളിക്കാൻ മാർഗമില്ല.',
        },
        na: {
          en: 'Visitors use only the entrance floor, or a ramp leads out from every floor.',
          hi: 'लोग केवल प्रवेश वाली मंज़िल पर आते हैं, या हर मंज़िल से बाहर तक रैंप है।',
          ml: 'സന്ദർശകർ കവാടമുള്ള നില മാത്രമേ ഉപയോഗിക്കുന്നുള്ളൂ, അല്ലെങ്കിൽ എല്ലാ നിലയിൽനിന്നും പുറത്തേക്ക് റാമ്പുണ്ട്.',
        },
      },
      fix: {
        en: 'With the fire officer, choose and mark a refuge on each floor. Give it an intercom and an evacuation chair.',
        hi: 'अग्निशमन अधिकारी के साथ हर मंज़िल पर सुरक्षित जगह चुनकर चिह्नित करें। वहाँ इंटरकॉम और सीढ़ी से उतारने वाली कुर्सी रखें।',
        ml: 'ഫയർ ഓഫീസറോടൊപ്പം ഓരോ നിലയിലും സുരക്ഷിത ഇടം കണ്ടെത്തി അടയാളപ്പെടുത്തുക. അവിടെ ഇന്റർകോമും രക്ഷാക്കസേരയും വയ്ക്കുക.',
      },
      weight: 2,
      hazard: true,
      effort: 'works',
      needs: ['mobility'],
      articleId: ARTICLE_IDS.emergencyExits,
    }),
    kept('emergency_exits.plan'),
  ],
});
