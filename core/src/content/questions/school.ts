import type {Category} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {ada} from './sources';

export const school: Category = {
  key: 'school',
  title: {en: 'Classrooms and learning', hi: 'कक्षाएँ और पढ़ाई', ml: 'ക്ലാസ്മുറികളും പഠനവും'},
  appliesTo: ['school'],
  weight: 2,
  questions: [
    {
      key: 'school.shared_rooms',
      text: {
        en: 'Is there a step-free way to the rooms that all pupils share?',
        hi: 'क्या सब विद्यार्थियों के साझा कमरों तक बिना सीढ़ी का रास्ता है?',
        ml: 'എല്ലാ കുട്ടികളും ഉപയോഗിക്കുന്ന പൊതുമുറികളിലേക്ക് പടിയില്ലാത്ത വഴി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Whichever of library, labs, dining area and playground the school has, each is reached without steps.',
          hi: 'पुस्तकालय, प्रयोगशाला, भोजन की जगह और खेल के मैदान में से जो भी स्कूल में है, हर एक तक बिना सीढ़ी पहुँच सकते हैं।',
          ml: 'ലൈബ്രറി, ലാബ്, ഭക്ഷണസ്ഥലം, കളിസ്ഥലം എന്നിവയിൽ സ്കൂളിലുള്ള ഓരോന്നിലും പടിയില്ലാതെ എത്താം.',
        },
        partial: {
          en: 'At least half of them are.',
          hi: 'इनमें से कम से कम आधे तक पहुँच सकते हैं।',
          ml: 'അവയിൽ പകുതിയിലെങ്കിലും എത്താം.',
        },
      },
      fix: {
        en: 'Link the blocks with paths and ramps, and move shared rooms to the ground floor.',
        hi: 'इमारतों को रास्तों और रैंप से जोड़ें और साझा कमरे भूतल पर लाएँ।',
        ml: 'കെട്ടിടങ്ങളെ നടപ്പാതയും റാമ്പും കൊണ്ട് ബന്ധിപ്പിക്കുക. പൊതുമുറികൾ താഴത്തെ നിലയിലേക്കു മാറ്റുക.',
      },
      weight: 3,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.school,
    },
    {
      key: 'school.desk',
      text: {
        en: 'Is there a desk that a pupil in a wheelchair can use?',
        hi: 'क्या ऐसी डेस्क है जिसे व्हीलचेयर पर बैठा विद्यार्थी इस्तेमाल कर सके?',
        ml: 'വീൽചെയറിലുള്ള കുട്ടിക്ക് ഉപയോഗിക്കാവുന്ന ഡെസ്ക് ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'A step-free classroom has a desk with no fixed bench and open space for knees. It is adjustable, or 710 to 865 mm high.',
          hi: 'बिना सीढ़ी वाली किसी कक्षा में ऐसी डेस्क है जिसमें बेंच जुड़ी नहीं है और घुटनों की जगह है। वह ऊँची-नीची होती है या 710 से 865 मिमी ऊँची है।',
          ml: 'പടിയില്ലാത്ത ഒരു ക്ലാസിൽ, ബെഞ്ച് ഘടിപ്പിക്കാത്തതും കാൽമുട്ടിന് ഇടമുള്ളതുമായ ഡെസ്കുണ്ട്. ഉയരം ക്രമീകരിക്കാം, അല്ലെങ്കിൽ 710 മുതൽ 865 മി.മീ. വരെയാണ്.',
        },
        partial: {
          en: 'There is such a desk, but it is at another height or set apart from the class.',
          hi: 'ऐसी डेस्क है, पर किसी और ऊँचाई की है या कक्षा से अलग रखी है।',
          ml: 'അത്തരം ഡെസ്കുണ്ട്, എന്നാൽ മറ്റൊരു ഉയരത്തിലാണ്, അല്ലെങ്കിൽ മറ്റു കുട്ടികളിൽനിന്ന് മാറ്റിയിട്ടിരിക്കുന്നു.',
        },
      },
      fix: {
        en: 'Provide a height-adjustable desk without a fixed bench, placed among the other pupils.',
        hi: 'बिना जुड़ी बेंच की, ऊँची-नीची होने वाली डेस्क दें और उसे बाकी विद्यार्थियों के बीच रखें।',
        ml: 'ബെഞ്ച് ഘടിപ്പിക്കാത്ത, ഉയരം ക്രമീകരിക്കാവുന്ന ഡെസ്ക് മറ്റു കുട്ടികൾക്കൊപ്പം ഇടുക.',
      },
      weight: 2,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.school,
      source: ada('902.3'),
    },
    {
      key: 'school.learning_materials',
      text: {
        en: 'Are there learning materials for pupils who cannot use ordinary print?',
        hi: 'क्या सामान्य छपाई न पढ़ पाने वाले विद्यार्थियों के लिए पढ़ाई की सामग्री है?',
        ml: 'സാധാരണ അച്ചടി വായിക്കാനാവാത്ത കുട്ടികൾക്ക് പഠനസാമഗ്രികൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Staff show you at least 2 of these: Braille, large print, audio, easy-read lessons with pictures.',
          hi: 'कर्मचारी इनमें से कम से कम 2 दिखाते हैं: ब्रेल, बड़े अक्षर, ऑडियो, चित्रों वाले आसान पाठ।',
          ml: 'ഇവയിൽ 2 എണ്ണമെങ്കിലും ജീവനക്കാർ കാണിച്ചുതരുന്നു: ബ്രെയിൽ, വലിയ അച്ചടി, ഓഡിയോ, ചിത്രങ്ങളുള്ള ലളിതപാഠങ്ങൾ.',
        },
        partial: {
          en: 'They show you one, or can name where they get them on request.',
          hi: 'वे एक दिखाते हैं, या बता सकते हैं कि माँगने पर ये कहाँ से मिलती हैं।',
          ml: 'ഒന്ന് കാണിച്ചുതരുന്നു, അല്ലെങ്കിൽ ആവശ്യപ്പെട്ടാൽ എവിടെനിന്നു കിട്ടുമെന്ന് പറയാനാകുന്നു.',
        },
      },
      fix: {
        en: 'Get textbooks in Braille, large print, audio and easy-read form, and name a teacher to keep them current.',
        hi: 'ब्रेल, बड़े अक्षरों, ऑडियो और आसान भाषा में पाठ्यपुस्तकें मँगाएँ और एक शिक्षक को इनकी ज़िम्मेदारी दें।',
        ml: 'ബ്രെയിലിലും വലിയ അച്ചടിയിലും ഓഡിയോയിലും ലളിതഭാഷയിലും പാഠപുസ്തകങ്ങൾ വരുത്തുക. ഒരു അധ്യാപകനെ ചുമതലപ്പെടുത്തുക.',
      },
      weight: 2,
      needs: ['vision', 'cognitive'],
      featureTags: [],
      articleId: ARTICLE_IDS.school,
    },
    {
      key: 'school.stage',
      text: {
        en: 'Is there a step-free way onto the stage?',
        hi: 'क्या मंच पर जाने का बिना सीढ़ी का रास्ता है?',
        ml: 'സ്റ്റേജിലേക്ക് പടിയില്ലാത്ത വഴി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'A fixed ramp or a working lift leads from the audience to the stage.',
          hi: 'दर्शकों की जगह से मंच तक पक्का रैंप या चालू लिफ़्ट है।',
          ml: 'സദസ്സിൽനിന്ന് സ്റ്റേജിലേക്ക് സ്ഥിരം റാമ്പോ പ്രവർത്തിക്കുന്ന ലിഫ്റ്റോ ഉണ്ട്.',
        },
        partial: {
          en: 'There is a portable ramp, or a way round the outside. Choose Not applicable if there is no raised stage.',
          hi: 'उठाकर रखने वाला रैंप है, या बाहर से घूमकर रास्ता है। ऊँचा मंच न हो तो “लागू नहीं” चुनें।',
          ml: 'എടുത്തുവയ്ക്കുന്ന റാമ്പോ പുറത്തുകൂടി ചുറ്റിയുള്ള വഴിയോ ഉണ്ട്. ഉയർന്ന സ്റ്റേജ് ഇല്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Add a ramp with handrails to the stage, no steeper than 1:12.',
        hi: 'मंच तक रेलिंग वाला रैंप बनाएँ जिसकी ढलान 1:12 से तेज़ न हो।',
        ml: 'സ്റ്റേജിലേക്ക്, ചരിവ് 1:12 കവിയാതെ, കൈവരിയുള്ള റാമ്പ് പണിയുക.',
      },
      weight: 1,
      needs: ['mobility'],
      featureTags: ['ramp'],
      articleId: ARTICLE_IDS.school,
      source: ada('206.2.6'),
    },
  ],
};
