import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const scoring: Article = {
  id: ARTICLE_IDS.scoring,
  category: 'basics',
  updatedAt: '2027-01-06T00:00:00.000Z',
  title: {en: 'How the score works', hi: 'स्कोर कैसे बनता है', ml: 'സ്കോർ കണക്കാക്കുന്നത് എങ്ങനെ'},
  body: {
    en: `Each question has a weight from 1 to 3. Yes earns the whole weight, Partial earns half and No earns nothing. Not applicable is left out, so a level entrance loses nothing for having no ramp.

## A category score
Divide the points earned by the points possible, multiply by 100 and round. Take questions with weights 2, 2 and 1, answered Yes, Partial and Not applicable. They earn 3 out of 4, which scores 75. A category where nothing applies is not scored.

## Several entrances or toilets
Each one is asked the same questions, and all their points are added together. If the main entrance earns 3 out of 4 and the rear one 1 out of 5, the category has 4 out of 9, which scores 44. When a thing is missing, the questions about it are not asked: they count as No or as Not applicable.

## The overall score
This is the average of the category scores, with the more important categories counting for more. Below 50 is red, 50 to 79 is amber, and 80 or more is green.

## The words beside the score
A building that no wheelchair can enter may still score 85. So the words come from a verdict, worked out separately for mobility, vision, hearing and cognitive needs. The worst result is the one you see.
- A critical barrier, such as “No step-free way in”: a No that keeps someone out or endangers them.
- “Needs major work”: the overall score, or the score of one need, is below 50.
- “Partly checked”: a category with a critical question was left out, a question that applies everywhere was answered Not applicable, or too little was checked for one need.
- “Partly accessible”: one of those scores is below 80, or a critical question is Partial.
- “Mostly accessible”: none of the above.

One usable entrance, car park, toilet or counter is enough, so the verdict takes the best. One whose critical questions were all skipped cannot be the best. Every path, floor, lift, exit and platform must be usable, so there it takes the worst.

## Re-audits and fixes
- A place shows the number of its newest audit, marked partial if categories were left out. Barriers in those categories stand until someone checks them again.
- The list of fixes starts with critical questions, then hazards, then whatever would win the most points. A missing thing is one fix.

The score shows where to start. It is not a legal certificate.`,
    hi: `हर प्रश्न का भार 1 से 3 तक होता है। “हाँ” पर पूरा भार, “आंशिक” पर आधा और “नहीं” पर कुछ नहीं मिलता। “लागू नहीं” गिना ही नहीं जाता, इसलिए समतल द्वार पर रैंप न होने से अंक नहीं कटते।

## श्रेणी का स्कोर
मिले अंकों को संभव अंकों से भाग दें, 100 से गुणा करें और निकटतम पूरी संख्या लें। मान लें प्रश्नों के भार 2, 2 और 1 हैं और उत्तर “हाँ”, “आंशिक” और “लागू नहीं” हैं। तब 4 में से 3 अंक मिले, यानी स्कोर 75। जिस श्रेणी में कुछ भी लागू न हो उसका स्कोर नहीं बनता।

## कई प्रवेश द्वार या शौचालय
हर एक से वही प्रश्न पूछे जाते हैं और सबके अंक जोड़े जाते हैं। मुख्य द्वार को 4 में से 3 और पिछले को 5 में से 1 मिले तो श्रेणी को 9 में से 4 मिले, यानी स्कोर 44। कोई चीज़ हो ही नहीं तो उसके बारे में प्रश्न नहीं पूछे जाते: वे “नहीं” या “लागू नहीं” गिने जाते हैं।

## कुल स्कोर
यह श्रेणियों के स्कोर का औसत है, जिसमें ज़्यादा ज़रूरी श्रेणियों का भार ज़्यादा होता है। 50 से कम लाल, 50 से 79 पीला, और 80 या अधिक हरा है।

## स्कोर के पास के शब्द
जिस इमारत में व्हीलचेयर जा ही न सके, उसका स्कोर भी 85 हो सकता है। इसलिए ये शब्द एक निष्कर्ष से आते हैं, जो चलने-फिरने, देखने, सुनने और समझने की ज़रूरतों के लिए अलग-अलग निकाला जाता है। आपको सबसे खराब नतीजा दिखता है।
- गंभीर बाधा, जैसे “बिना सीढ़ी का कोई प्रवेश नहीं”: ऐसा “नहीं” जो किसी को बाहर रोक दे या खतरे में डाले।
- “बड़े सुधार ज़रूरी”: कुल स्कोर, या किसी एक ज़रूरत का स्कोर, 50 से कम है।
- “जाँच अधूरी”: गंभीर प्रश्न वाली कोई श्रेणी छोड़ दी गई, हर जगह लागू प्रश्न का उत्तर “लागू नहीं” दिया गया, या किसी ज़रूरत के लिए बहुत कम जाँच हुई।
- “आंशिक रूप से सुगम”: इनमें से कोई स्कोर 80 से कम है, या किसी गंभीर प्रश्न का उत्तर “आंशिक” है।
- “काफ़ी हद तक सुगम”: ऊपर की कोई बात नहीं है।

एक ठीक प्रवेश द्वार, पार्किंग, शौचालय या काउंटर काफ़ी है, इसलिए निष्कर्ष सबसे अच्छे को लेता है। जिसके सब गंभीर प्रश्न छोड़ दिए गए, वह सबसे अच्छा नहीं माना जाता। हर रास्ता, मंज़िल, लिफ़्ट, निकास और प्लेटफ़ॉर्म ठीक होना चाहिए, इसलिए वहाँ सबसे खराब लिया जाता है।

## दोबारा ऑडिट और सुधार
- स्थान पर उसके सबसे नए ऑडिट का स्कोर दिखता है; श्रेणियाँ छूटी हों तो उस पर “अधूरा” लिखा होता है। उन श्रेणियों की बाधाएँ दोबारा जाँच होने तक बनी रहती हैं।
- सुधारों की सूची में पहले गंभीर प्रश्न, फिर खतरे, फिर सबसे ज़्यादा अंक दिलाने वाले सुधार आते हैं। जो चीज़ है ही नहीं, वह एक ही सुधार गिनी जाती है।

स्कोर बताता है कि शुरुआत कहाँ से करें। यह कानूनी प्रमाणपत्र नहीं है।`,
    ml: `ഓരോ ചോദ്യത്തിനും 1 മുതൽ 3 വരെ വെയിറ്റേജുണ്ട്. “ഉണ്ട്” എന്നതിന് മുഴുവനും “ഭാഗികം” എന്നതിന് പകുതിയും കിട്ടും; “ഇല്ല” എന്നതിന് ഒന്നും കിട്ടില്ല. “ബാധകമല്ല” കണക്കിലെടുക്കില്ല. അതിനാൽ നിരപ്പായ കവാടത്തിൽ റാമ്പില്ലാത്തതുകൊണ്ട് പോയിന്റ് കുറയില്ല.

## വിഭാഗത്തിന്റെ സ്കോർ
കിട്ടിയ പോയിന്റിനെ കിട്ടാവുന്ന പോയിന്റുകൊണ്ട് ഹരിച്ച്, 100 കൊണ്ട് ഗുണിച്ച്, അടുത്ത പൂർണസംഖ്യയാക്കുക. വെയിറ്റേജ് 2, 2, 1 ഉള്ള ചോദ്യങ്ങൾക്ക് “ഉണ്ട്”, “ഭാഗികം”, “ബാധകമല്ല” എന്നാണ് ഉത്തരമെങ്കിൽ 4 പോയിന്റിൽ 3 കിട്ടും; സ്കോർ 75. ഒന്നും ബാധകമല്ലാത്ത വിഭാഗത്തിന് സ്കോറില്ല.

## പല കവാടങ്ങളോ ശുചിമുറികളോ
ഓരോന്നിനും ഒരേ ചോദ്യങ്ങളാണ്; എല്ലാറ്റിന്റെയും പോയിന്റുകൾ ഒന്നിച്ചു കൂട്ടും. പ്രധാന കവാടത്തിന് 4 പോയിന്റിൽ 3, പിന്നിലത്തേതിന് 5 പോയിന്റിൽ 1 എന്നാണെങ്കിൽ വിഭാഗത്തിന് 9 പോയിന്റിൽ 4; സ്കോർ 44. ഒരു സൗകര്യം ഇല്ലെങ്കിൽ അതിനെക്കുറിച്ചുള്ള ചോദ്യങ്ങൾ ചോദിക്കില്ല; അവ “ഇല്ല” എന്നോ “ബാധകമല്ല” എന്നോ കണക്കാക്കും.

## ആകെ സ്കോർ
വിഭാഗങ്ങളുടെ സ്കോറുകളുടെ ശരാശരിയാണിത്; പ്രധാന വിഭാഗങ്ങൾക്ക് കൂടുതൽ വെയിറ്റേജുണ്ട്. 50 തികഞ്ഞില്ലെങ്കിൽ ചുവപ്പ്, 50 മുതൽ 79 വരെ മഞ്ഞ, 80 മുതൽ പച്ച.

## സ്കോറിനരികിലെ വാക്കുകൾ
വീൽചെയറിന് കയറാനേ കഴിയാത്ത കെട്ടിടത്തിനും സ്കോർ 85 കിട്ടാം. അതുകൊണ്ട് ചലനം, കാഴ്ച, കേൾവി, ഗ്രഹണം എന്നീ ആവശ്യങ്ങൾക്ക് വെവ്വേറെ നടത്തുന്ന വിലയിരുത്തലിൽനിന്നാണ് ഈ വാക്കുകൾ വരുന്നത്. ഏറ്റവും മോശം ഫലമാണ് കാണിക്കുക.
- “പടിയില്ലാത്ത പ്രവേശനമില്ല” പോലുള്ള ഗുരുതര തടസ്സം: ഒരാളെ പുറത്തുനിർത്തുകയോ അപകടത്തിലാക്കുകയോ ചെയ്യുന്ന “ഇല്ല”.
- “വലിയ മാറ്റങ്ങൾ വേണം”: ആകെ സ്കോറോ ഏതെങ്കിലും ആവശ്യത്തിന്റെ സ്കോറോ 50 തികഞ്ഞില്ല.
- “പരിശോധന അപൂർണ്ണം”: നിർണായക ചോദ്യമുള്ള വിഭാഗം ഒഴിവാക്കി, എല്ലായിടത്തും ബാധകമായ ചോദ്യത്തിന് “ബാധകമല്ല” എന്ന് ഉത്തരം നൽകി, അല്ലെങ്കിൽ ഒരാവശ്യത്തിന് വളരെ കുറച്ചേ പരിശോധിച്ചുള്ളൂ.
- “ഭാഗികമായി പ്രാപ്യം”: ആ സ്കോറുകളിലൊന്ന് 80 തികഞ്ഞില്ല, അല്ലെങ്കിൽ നിർണായക ചോദ്യത്തിന് ഉത്തരം “ഭാഗികം” ആണ്.
- “ഏറെക്കുറെ പ്രാപ്യം”: മുകളിൽ പറഞ്ഞതൊന്നുമില്ല.

ഉപയോഗിക്കാവുന്ന ഒരു കവാടമോ പാർക്കിങ്ങോ ശുചിമുറിയോ കൗണ്ടറോ മതി; അതിനാൽ ഏറ്റവും നല്ലതാണ് കണക്കിലെടുക്കുക. നിർണായക ചോദ്യങ്ങളെല്ലാം ഒഴിവാക്കിയത് ഏറ്റവും നല്ലതാകില്ല. എല്ലാ നടപ്പാതയും നിലയും ലിഫ്റ്റും രക്ഷാമാർഗവും പ്ലാറ്റ്ഫോമും ഉപയോഗയോഗ്യമാകണം; അവിടെ ഏറ്റവും മോശമായതാണ് എടുക്കുക.

## വീണ്ടുമുള്ള ഓഡിറ്റും പരിഹാരങ്ങളും
- ഏറ്റവും പുതിയ ഓഡിറ്റിന്റെ സ്കോറാണ് സ്ഥലത്തിന് കാണിക്കുക; വിഭാഗങ്ങൾ ഒഴിവാക്കിയിട്ടുണ്ടെങ്കിൽ “അപൂർണ്ണം” എന്ന് അടയാളപ്പെടുത്തും. ആ വിഭാഗങ്ങളിലെ തടസ്സങ്ങൾ വീണ്ടും പരിശോധിക്കുംവരെ നിലനിൽക്കും.
- പരിഹാരങ്ങളുടെ പട്ടികയിൽ ആദ്യം നിർണായക ചോദ്യങ്ങൾ, പിന്നെ അപകടസാധ്യതകൾ, പിന്നെ കൂടുതൽ പോയിന്റ് നേടിത്തരുന്നവ. ഇല്ലാത്ത ഒരു സൗകര്യം ഒറ്റ പരിഹാരമാണ്.

എവിടെ തുടങ്ങണമെന്നാണ് സ്കോർ കാണിക്കുന്നത്. ഇത് നിയമപരമായ സാക്ഷ്യപത്രമല്ല.`,
  },
};
