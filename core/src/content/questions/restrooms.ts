import type {Category} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {EVERYWHERE} from './placeTypes';
import {restroomFittings} from './restroomFittings';
import {CHECKLIST, earlierGuidelines, keralaRule} from './sources';

export const restrooms: Category = {
  key: 'restrooms',
  title: {en: 'Restrooms', hi: 'शौचालय', ml: 'ശുചിമുറികൾ'},
  appliesTo: EVERYWHERE,
  weight: 3,
  questions: [
    {
      key: 'restrooms.provided',
      text: {
        en: 'Is there an accessible toilet that visitors can use?',
        hi: 'क्या आने वालों के इस्तेमाल के लिए सुगम्य शौचालय है?',
        ml: 'സന്ദർശകർക്ക് ഉപയോഗിക്കാവുന്ന ഭിന്നശേഷി സൗഹൃദ ശുചിമുറി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'A toilet meant for wheelchair users is unlocked, working, reached without steps and open to any gender. With several, use the one nearest the entrance, from here on.',
          hi: 'व्हीलचेयर वालों के लिए बना शौचालय खुला और चालू है, उस तक सीढ़ी नहीं है और वह हर लिंग के लिए है। कई हों तो अब से प्रवेश के सबसे पास वाला जाँचें।',
          ml: 'വീൽചെയർ ഉപയോഗിക്കുന്നവർക്കുള്ള ശുചിമുറി തുറന്നതും പ്രവർത്തിക്കുന്നതുമാണ്; പടിയില്ലാതെ എത്താം; ലിംഗഭേദമില്ലാതെ ഉപയോഗിക്കാം. പലതുണ്ടെങ്കിൽ ഇനിയങ്ങോട്ട് കവാടത്തിന് ഏറ്റവും അടുത്തത് പരിശോധിക്കുക.',
        },
        partial: {
          en: 'You must ask for the key, or it is inside the men’s or women’s toilets. Choose No if it is a store, is broken, is up steps or has a door under 750 mm. Choose Not applicable only if no visitor is offered a toilet.',
          hi: 'चाबी माँगनी पड़ती है, या वह पुरुष या महिला शौचालय के अंदर है। वह गोदाम बना हो, खराब हो, सीढ़ी चढ़कर हो या दरवाज़ा 750 मिमी से कम हो तो “नहीं” चुनें। “लागू नहीं” तभी चुनें जब किसी भी आने वाले के लिए शौचालय न हो।',
          ml: 'താക്കോൽ ചോദിക്കണം, അല്ലെങ്കിൽ അത് പുരുഷന്മാരുടെയോ സ്ത്രീകളുടെയോ ശുചിമുറിക്കുള്ളിലാണ്. സ്റ്റോറാക്കിയതോ കേടായതോ പടി കയറേണ്ടതോ വാതിലിന് 750 മി.മീ. തികയാത്തതോ ആണെങ്കിൽ “ഇല്ല” തിരഞ്ഞെടുക്കുക. ഒരു സന്ദർശകനും ശുചിമുറി ഇല്ലെങ്കിൽ മാത്രം “ബാധകമല്ല”.',
        },
      },
      fix: {
        en: 'Provide a unisex accessible toilet on the entrance floor, with no step. Keep it unlocked, clean and free of stored things.',
        hi: 'प्रवेश वाली मंज़िल पर सबके लिए, बिना सीढ़ी का सुगम्य शौचालय दें। उसे खुला, साफ़ और सामान से खाली रखें।',
        ml: 'കവാടമുള്ള നിലയിൽ പടിയില്ലാത്ത, എല്ലാവർക്കും ഉപയോഗിക്കാവുന്ന ഭിന്നശേഷി സൗഹൃദ ശുചിമുറി ഒരുക്കുക. പൂട്ടാതെ, വൃത്തിയായി, സാധനങ്ങൾ വയ്ക്കാതെ സൂക്ഷിക്കുക.',
      },
      weight: 3,
      critical: true,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.restrooms,
      source: `${keralaRule(4)}; ${CHECKLIST}`,
    },
    {
      key: 'restrooms.door_width',
      text: {
        en: 'Is the toilet door wide enough for a wheelchair?',
        hi: 'क्या शौचालय का दरवाज़ा व्हीलचेयर के लिए पर्याप्त चौड़ा है?',
        ml: 'ശുചിമുറിയുടെ വാതിലിന് വീൽചെയർ കടക്കാനുള്ള വീതി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'At least 900 mm clear, from the face of the open door to the frame.',
          hi: 'खुले पल्ले की सतह से चौखट तक कम से कम 900 मिमी खाली जगह।',
          ml: 'തുറന്ന പാളിയിൽനിന്ന് കട്ടിള വരെ 900 മി.മീ. എങ്കിലും.',
        },
        partial: {
          en: 'At least 750 mm, but under 900 mm.',
          hi: 'कम से कम 750 मिमी, पर 900 मिमी से कम।',
          ml: '750 മി.മീ. എങ്കിലും ഉണ്ട്, എന്നാൽ 900 മി.മീ. തികയില്ല.',
        },
      },
      fix: {
        en: 'Fit a door with a clear opening of 900 mm that slides or opens outward, with a lock that staff can release from outside.',
        hi: '900 मिमी खाली जगह वाला दरवाज़ा लगाएँ जो सरके या बाहर की ओर खुले, और जिसकी कुंडी कर्मचारी बाहर से खोल सकें।',
        ml: 'തുറന്നാൽ 900 മി.മീ. വീതിയുള്ള, നിരക്കിനീക്കാവുന്നതോ പുറത്തേക്കു തുറക്കുന്നതോ ആയ വാതിൽ വയ്ക്കുക. പൂട്ട് ജീവനക്കാർക്ക് പുറത്തുനിന്നു തുറക്കാനാകണം.',
      },
      weight: 3,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.restrooms,
      source: keralaRule(4),
      measure: {unit: 'mm', yes: {min: 900}, partial: {min: 750}, guide: 'door_width'},
      dependsOn: {questionKey: 'restrooms.provided', whenNo: 'no'},
    },
    {
      key: 'restrooms.turning_space',
      text: {
        en: 'Is there room inside to turn a wheelchair?',
        hi: 'क्या अंदर व्हीलचेयर घुमाने की जगह है?',
        ml: 'ഉള്ളിൽ വീൽചെയർ തിരിക്കാൻ സ്ഥലം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'A clear circle at least 1500 mm across, outside the swing of the door. Measure the free floor both ways and use the smaller number.',
          hi: 'दरवाज़ा खुलने की जगह छोड़कर कम से कम 1500 मिमी चौड़ा खाली घेरा। खाली फ़र्श दोनों दिशाओं में नापें और छोटी संख्या लें।',
          ml: 'വാതിൽ തുറക്കുന്ന ഭാഗം ഒഴിച്ച്, 1500 മി.മീ. വ്യാസമെങ്കിലുമുള്ള ഒഴിഞ്ഞ വട്ടം. ഒഴിഞ്ഞ തറ നെടുകെയും കുറുകെയും അളന്ന് ചെറിയ അളവ് എടുക്കുക.',
        },
        partial: {
          en: 'At least 1200 mm, but under 1500 mm.',
          hi: 'कम से कम 1200 मिमी, पर 1500 मिमी से कम।',
          ml: '1200 മി.മീ. എങ്കിലും ഉണ്ട്, എന്നാൽ 1500 മി.മീ. തികയില്ല.',
        },
      },
      fix: {
        en: 'Clear a circle of 1500 mm: move buckets and bins, rehang the door outward, or join two stalls.',
        hi: '1500 मिमी का घेरा खाली करें: बाल्टी और कूड़ेदान हटाएँ, दरवाज़ा बाहर खुलने वाला करें, या दो शौचालय जोड़ दें।',
        ml: '1500 മി.മീ. വട്ടം ഒഴിച്ചെടുക്കുക: ബക്കറ്റും കുട്ടയും മാറ്റുക, വാതിൽ പുറത്തേക്കു തുറക്കുന്നതാക്കുക, അല്ലെങ്കിൽ രണ്ടു മുറികൾ ഒന്നാക്കുക.',
      },
      weight: 2,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.restrooms,
      source: earlierGuidelines('clause 3.1.1.2'),
      measure: {unit: 'mm', yes: {min: 1500}, partial: {min: 1200}, guide: 'turning_space'},
      dependsOn: {questionKey: 'restrooms.provided', whenNo: 'no'},
    },
    ...restroomFittings,
  ],
};
