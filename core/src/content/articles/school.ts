import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const school: Article = {
  id: ARTICLE_IDS.school,
  category: 'school',
  updatedAt: '2027-01-01T00:00:00.000Z',
  title: {en: 'Schools and colleges', hi: 'स्कूल और कॉलेज', ml: 'സ്കൂളുകളും കോളേജുകളും'},
  body: {
    en: `A pupil who can reach the classroom but not the lab, the lunch or the stage is still left out. Audit the school even if it has no disabled pupil today: the barriers may be the reason. Wherever a question says visitors, count pupils too.

## How to check
- Get the head teacher’s permission and stay with a member of staff. Never photograph children.
- Follow a school day: classroom, library, labs, dining area and playground. Note each place that has only steps.
- Look for a desk with no fixed bench and open space for knees. It should be adjustable, or 710 to 865 mm high. Small children need a lower one, so adjustable is best.
- Ask to see lessons in Braille, large print, audio or easy-read form.
- Find the way a pupil in a wheelchair would get onto the stage.

## Common mistakes
- Checking only the block with the office, which often has the only ramp.
- Accepting “their friends carry them”.
- Counting materials that are locked away or are for an old syllabus.

## Low-cost fixes
- Swap rooms, so that a class or the library is on the ground floor.
- Separate one desk from its bench.
- Enlarge worksheets on the copier, and record lessons on a phone.`,
    hi: `जो विद्यार्थी कक्षा तक पहुँचे पर प्रयोगशाला, भोजन या मंच तक नहीं, वह तब भी अलग छूट जाता है। आज कोई दिव्यांग विद्यार्थी न हो तब भी ऑडिट करें: हो सकता है वजह ये बाधाएँ ही हों। प्रश्नों में “आने वालों” में विद्यार्थियों को भी गिनें।

## कैसे जाँचें
- प्रधानाध्यापक से अनुमति लें और किसी कर्मचारी के साथ रहें। बच्चों की फ़ोटो कभी न लें।
- स्कूल के एक दिन का रास्ता चलें: कक्षा, पुस्तकालय, प्रयोगशाला, भोजन की जगह और मैदान। जहाँ केवल सीढ़ियाँ हों, लिख लें।
- बिना जुड़ी बेंच की डेस्क खोजें जिसके नीचे घुटनों की जगह हो। वह ऊँची-नीची होती हो या 710 से 865 मिमी ऊँची हो। छोटे बच्चों को नीची डेस्क चाहिए, इसलिए ऊँची-नीची होने वाली सबसे अच्छी है।
- ब्रेल, बड़े अक्षरों, ऑडियो या आसान भाषा के पाठ दिखाने को कहें।
- देखें कि व्हीलचेयर वाला विद्यार्थी मंच पर कैसे जाएगा।

## आम गलतियाँ
- केवल दफ़्तर वाली इमारत जाँचना; अक्सर अकेला रैंप वहीं होता है।
- “दोस्त उठाकर ले जाते हैं” को मान लेना।
- ताले में बंद या पुराने पाठ्यक्रम की सामग्री गिनना।

## सस्ते सुधार
- कमरे बदलकर कक्षा या पुस्तकालय भूतल पर लाएँ।
- एक डेस्क को बेंच से अलग करें।
- अभ्यास-पत्रों की बड़ी फ़ोटोकॉपी निकालें और पाठ फ़ोन पर रिकॉर्ड करें।`,
    ml: `ക്ലാസിലെത്താമെങ്കിലും ലാബിലോ ഭക്ഷണസ്ഥലത്തോ സ്റ്റേജിലോ എത്താനാവാത്ത കുട്ടി അപ്പോഴും പുറത്താണ്. ഇന്ന് ഭിന്നശേഷിയുള്ള കുട്ടികളില്ലെങ്കിലും ഓഡിറ്റ് ചെയ്യുക: ഈ തടസ്സങ്ങളാകാം അതിനു കാരണം. ചോദ്യങ്ങളിലെ “സന്ദർശകർ” എന്നതിൽ കുട്ടികളെയും ഉൾപ്പെടുത്തുക.

## എങ്ങനെ പരിശോധിക്കാം
- പ്രധാനാധ്യാപകരുടെ അനുവാദം വാങ്ങി ജീവനക്കാരോടൊപ്പം നടക്കുക. കുട്ടികളുടെ ഫോട്ടോ എടുക്കരുത്.
- ഒരു സ്കൂൾ ദിവസം പിന്തുടരുക: ക്ലാസ്, ലൈബ്രറി, ലാബ്, ഭക്ഷണസ്ഥലം, കളിസ്ഥലം. പടികൾ മാത്രമുള്ള ഇടങ്ങൾ കുറിക്കുക.
- ബെഞ്ച് ഘടിപ്പിക്കാത്ത, കാൽമുട്ടിന് ഇടമുള്ള ഡെസ്ക് നോക്കുക. ഉയരം ക്രമീകരിക്കാവുന്നതോ 710 മുതൽ 865 മി.മീ. വരെയോ ആകണം. ചെറിയ കുട്ടികൾക്ക് താഴ്ന്നതു വേണ്ടതിനാൽ ക്രമീകരിക്കാവുന്നതാണ് നല്ലത്.
- ബ്രെയിലിലോ വലിയ അച്ചടിയിലോ ഓഡിയോയിലോ ലളിതഭാഷയിലോ ഉള്ള പാഠങ്ങൾ കാണിക്കാൻ പറയുക.
- വീൽചെയറിലുള്ള കുട്ടി എങ്ങനെ സ്റ്റേജിലെത്തുമെന്നു നോക്കുക.

## പതിവു തെറ്റുകൾ
- ഓഫീസുള്ള കെട്ടിടം മാത്രം പരിശോധിക്കുന്നത്. പലപ്പോഴും റാമ്പ് അവിടെ മാത്രമാകും.
- “കൂട്ടുകാർ എടുത്തുകൊണ്ടുപോകും” എന്നത് അംഗീകരിക്കുന്നത്.
- പൂട്ടിവച്ചതോ പഴയ സിലബസിലേതോ ആയ സാമഗ്രികൾ കണക്കാക്കുന്നത്.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- മുറികൾ പരസ്പരം മാറ്റി ക്ലാസോ ലൈബ്രറിയോ താഴത്തെ നിലയിലാക്കുക.
- ഒരു ഡെസ്ക് ബെഞ്ചിൽനിന്ന് വേർപെടുത്തുക.
- വർക്ക്ഷീറ്റുകളുടെ വലിയ പകർപ്പെടുക്കുക. പാഠങ്ങൾ ഫോണിൽ റെക്കോർഡ് ചെയ്യുക.`,
  },
};
