import type {Category} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {BUILDINGS} from './placeTypes';
import {CHECKLIST} from './sources';

export const emergencyExits: Category = {
  key: 'emergency_exits',
  title: {en: 'Emergency exits', hi: 'आपातकालीन निकास', ml: 'അടിയന്തര രക്ഷാമാർഗങ്ങൾ'},
  appliesTo: BUILDINGS,
  weight: 2,
  questions: [
    {
      key: 'emergency_exits.step_free',
      text: {
        en: 'Is there a step-free way out to a safe place in an emergency?',
        hi: 'क्या आपात स्थिति में सुरक्षित जगह तक निकलने का बिना सीढ़ी का रास्ता है?',
        ml: 'അപകടസമയത്ത് സുരക്ഷിതസ്ഥാനത്തേക്ക് ഇറങ്ങാൻ പടിയില്ലാത്ത വഴി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'From the entrance floor, an unlocked, unblocked exit leads without steps to the assembly point or open ground. The main entrance counts.',
          hi: 'प्रवेश वाली मंज़िल से बिना ताले और रुकावट का निकास, बिना सीढ़ी के, इकट्ठा होने की जगह या खुले मैदान तक जाता है। मुख्य द्वार भी मान्य है।',
          ml: 'കവാടമുള്ള നിലയിൽനിന്ന്, പൂട്ടോ തടസ്സമോ ഇല്ലാത്ത വാതിലിലൂടെ പടിയില്ലാതെ ഒത്തുചേരൽ സ്ഥലത്തോ തുറസ്സിലോ എത്താം. പ്രധാന കവാടവും കണക്കാക്കാം.',
        },
        partial: {
          en: 'You can get outside without steps, but a kerb or rough ground stops a wheelchair getting clear of the building.',
          hi: 'बिना सीढ़ी बाहर आ सकते हैं, पर ऊँचा किनारा या ऊबड़-खाबड़ ज़मीन व्हीलचेयर को इमारत से दूर नहीं जाने देती।',
          ml: 'പടിയില്ലാതെ പുറത്തിറങ്ങാം, എന്നാൽ തിട്ടയോ പരുക്കൻ നിലമോ കാരണം വീൽചെയറിന് കെട്ടിടത്തിൽനിന്ന് അകന്നുപോകാനാവില്ല.',
        },
      },
      fix: {
        en: 'Keep exits unlocked and clear during opening hours, ramp their steps, and pave a way to the assembly point.',
        hi: 'काम के समय निकास खुले और खाली रखें, उनकी सीढ़ियों पर रैंप बनाएँ और इकट्ठा होने की जगह तक पक्का रास्ता दें।',
        ml: 'പ്രവൃത്തിസമയത്ത് രക്ഷാവാതിലുകൾ പൂട്ടാതെയും തടസ്സമില്ലാതെയും സൂക്ഷിക്കുക. പടികളിൽ റാമ്പ് പണിത് ഒത്തുചേരൽ സ്ഥലം വരെ വഴി പാകുക.',
      },
      weight: 3,
      critical: true,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.emergencyExits,
      source: CHECKLIST,
    },
    {
      key: 'emergency_exits.width',
      text: {
        en: 'Is the emergency exit wide enough?',
        hi: 'क्या आपातकालीन निकास पर्याप्त चौड़ा है?',
        ml: 'രക്ഷാവാതിലിന് മതിയായ വീതി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'At least 1200 mm clear. Measure the step-free exit or, if there is none, the main one.',
          hi: 'कम से कम 1200 मिमी खाली जगह। बिना सीढ़ी वाला निकास नापें; वह न हो तो मुख्य निकास।',
          ml: '1200 മി.മീ. വീതിയെങ്കിലും. പടിയില്ലാത്ത രക്ഷാവാതിൽ അളക്കുക; അതില്ലെങ്കിൽ പ്രധാന വാതിൽ.',
        },
        partial: {
          en: 'At least 900 mm, but under 1200 mm.',
          hi: 'कम से कम 900 मिमी, पर 1200 मिमी से कम।',
          ml: '900 മി.മീ. എങ്കിലും ഉണ്ട്, എന്നാൽ 1200 മി.മീ. തികയില്ല.',
        },
      },
      fix: {
        en: 'Clear or widen the exit to 1200 mm, and make sure both halves of a double door open.',
        hi: 'सामान हटाकर या चौड़ा करके निकास 1200 मिमी करें, और पक्का करें कि दोनों पल्ले खुलते हैं।',
        ml: 'തടസ്സം നീക്കിയോ വീതി കൂട്ടിയോ രക്ഷാവാതിൽ 1200 മി.മീ. ആക്കുക. രണ്ടു പാളിയും തുറക്കുമെന്ന് ഉറപ്പാക്കുക.',
      },
      weight: 2,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.emergencyExits,
      source: CHECKLIST,
      measure: {unit: 'mm', yes: {min: 1200}, partial: {min: 900}, guide: 'door_width'},
    },
    {
      key: 'emergency_exits.alarm',
      text: {
        en: 'Is there a fire alarm that can be both heard and seen?',
        hi: 'क्या आग का ऐसा अलार्म है जो सुनाई भी दे और दिखाई भी?',
        ml: 'കേൾക്കാനും കാണാനും കഴിയുന്ന ഫയർ അലാറം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Public areas and toilets have sounders and flashing lights, and staff confirm that they work. Never set the alarm off yourself.',
          hi: 'सार्वजनिक जगहों और शौचालयों में सायरन और चमकती बत्तियाँ हैं, और कर्मचारी बताते हैं कि वे चालू हैं। अलार्म खुद कभी न बजाएँ।',
          ml: 'പൊതു ഇടങ്ങളിലും ശുചിമുറികളിലും സൈറണും മിന്നുന്ന ലൈറ്റുമുണ്ട്; പ്രവർത്തിക്കുന്നുവെന്ന് ജീവനക്കാർ ഉറപ്പുപറയുന്നു. അലാറം സ്വയം അടിപ്പിക്കരുത്.',
        },
        partial: {
          en: 'The alarm only sounds, or only some areas have flashing lights.',
          hi: 'अलार्म केवल बजता है, या चमकती बत्तियाँ कुछ ही जगहों पर हैं।',
          ml: 'അലാറത്തിന് ശബ്ദം മാത്രമേയുള്ളൂ, അല്ലെങ്കിൽ ചിലയിടത്തേ മിന്നുന്ന ലൈറ്റുള്ളൂ.',
        },
      },
      fix: {
        en: 'Fit alarms with both sound and flashing lights, starting with toilets and other places where a person may be alone.',
        hi: 'आवाज़ और चमकती बत्ती दोनों वाले अलार्म लगाएँ, पहले शौचालयों और उन जगहों पर जहाँ कोई अकेला हो सकता है।',
        ml: 'ശബ്ദവും മിന്നുന്ന ലൈറ്റുമുള്ള അലാറം വയ്ക്കുക; ആദ്യം ശുചിമുറികളിലും ഒരാൾ തനിച്ചാകാവുന്ന മറ്റിടങ്ങളിലും.',
      },
      weight: 3,
      needs: ['hearing', 'vision'],
      featureTags: [],
      articleId: ARTICLE_IDS.emergencyExits,
      source: CHECKLIST,
    },
    {
      key: 'emergency_exits.signs',
      text: {
        en: 'Are there exit signs all the way out?',
        hi: 'क्या बाहर निकलने के पूरे रास्ते पर निकास के बोर्ड हैं?',
        ml: 'പുറത്തെത്തുംവരെ എക്സിറ്റ് ബോർഡുകൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'From the furthest public room, lit or glow-in-the-dark signs with arrows mark every turn and the exit itself.',
          hi: 'सबसे दूर के सार्वजनिक कमरे से हर मोड़ और निकास पर तीर वाले, जलते या अँधेरे में चमकते बोर्ड हैं।',
          ml: 'ഏറ്റവും അകലെയുള്ള പൊതുമുറി മുതൽ എല്ലാ തിരിവിലും രക്ഷാവാതിലിലും അമ്പടയാളമുള്ള, വെളിച്ചമുള്ളതോ ഇരുട്ടിൽ തിളങ്ങുന്നതോ ആയ ബോർഡുണ്ട്.',
        },
        partial: {
          en: 'Some turns have no sign, or the signs would not show in the dark.',
          hi: 'कुछ मोड़ों पर बोर्ड नहीं है, या बोर्ड अँधेरे में नहीं दिखेंगे।',
          ml: 'ചില തിരിവുകളിൽ ബോർഡില്ല, അല്ലെങ്കിൽ ബോർഡുകൾ ഇരുട്ടിൽ കാണില്ല.',
        },
      },
      fix: {
        en: 'Put a lit or glowing exit sign at every turn, and mark the step-free way with the wheelchair symbol.',
        hi: 'हर मोड़ पर जलता या चमकता निकास बोर्ड लगाएँ और बिना सीढ़ी वाले रास्ते पर व्हीलचेयर का चिह्न बनाएँ।',
        ml: 'എല്ലാ തിരിവിലും വെളിച്ചമുള്ളതോ തിളങ്ങുന്നതോ ആയ എക്സിറ്റ് ബോർഡ് വയ്ക്കുക. പടിയില്ലാത്ത വഴിയിൽ വീൽചെയർ ചിഹ്നം ചേർക്കുക.',
      },
      weight: 2,
      needs: ['hearing', 'vision', 'cognitive'],
      featureTags: [],
      articleId: ARTICLE_IDS.emergencyExits,
      source: CHECKLIST,
    },
    {
      key: 'emergency_exits.plan',
      text: {
        en: 'Is there a plan for getting disabled people out?',
        hi: 'क्या दिव्यांगजनों को बाहर निकालने की योजना है?',
        ml: 'ഭിന്നശേഷിക്കാരെ പുറത്തെത്തിക്കാൻ പദ്ധതി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Staff show you a written plan that says who helps, and how people leave any upper floor without the lift.',
          hi: 'कर्मचारी लिखित योजना दिखाते हैं जिसमें लिखा है कि कौन मदद करेगा और ऊपर की मंज़िल हो तो लोग बिना लिफ़्ट कैसे उतरेंगे।',
          ml: 'ആരു സഹായിക്കും, മുകൾനിലയുണ്ടെങ്കിൽ ലിഫ്റ്റില്ലാതെ എങ്ങനെ ഇറക്കും എന്നു പറയുന്ന എഴുതിയ പദ്ധതി ജീവനക്കാർ കാണിച്ചുതരുന്നു.',
        },
        partial: {
          en: 'Staff can say who would help and how, but it is not written down.',
          hi: 'कर्मचारी बता सकते हैं कि कौन और कैसे मदद करेगा, पर यह लिखा हुआ नहीं है।',
          ml: 'ആര് എങ്ങനെ സഹായിക്കുമെന്ന് ജീവനക്കാർക്ക് പറയാനാകും, എന്നാൽ എഴുതിവച്ചിട്ടില്ല.',
        },
      },
      fix: {
        en: 'Write a plan that names helpers for each floor, and practise it. For upper floors, get an evacuation chair.',
        hi: 'हर मंज़िल के मददगारों के नाम के साथ योजना लिखें और अभ्यास करें। ऊपर की मंज़िलों के लिए सीढ़ी से उतारने वाली कुर्सी लें।',
        ml: 'ഓരോ നിലയിലെയും സഹായികളുടെ പേരോടെ പദ്ധതി എഴുതി പരിശീലിക്കുക. മുകൾനിലകൾക്കായി പടിയിറക്കാവുന്ന രക്ഷാക്കസേര വാങ്ങുക.',
      },
      weight: 2,
      needs: ['mobility', 'vision', 'hearing', 'cognitive'],
      featureTags: [],
      articleId: ARTICLE_IDS.emergencyExits,
    },
  ],
};
