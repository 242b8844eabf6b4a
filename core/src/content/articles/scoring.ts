import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const scoring: Article = {
  id: ARTICLE_IDS.scoring,
  category: 'basics',
  updatedAt: '2027-01-01T00:00:00.000Z',
  title: {en: 'How the score works', hi: 'स्कोर कैसे बनता है', ml: 'സ്കോർ കണക്കാക്കുന്നത് എങ്ങനെ'},
  body: {
    en: `Each question has a weight from 1 to 3. Yes earns the whole weight, Partial earns half and No earns nothing. Not applicable is left out, so a level entrance loses nothing for having no ramp.

## A category score
Divide the points earned by the points possible, multiply by 100 and round. Take questions with weights 2, 2 and 1, answered Yes, Partial and Not applicable. They earn 3 out of 4, which scores 75. A category where nothing applies is not scored.

## The overall score
This is the average of the category scores, with the more important categories counting for more. Below 50 is red, 50 to 79 is amber, and 80 or more is green.

## Read more than the number
- A critical barrier is a No that keeps someone out, such as an entrance with only steps. A place can score well and still have one.
- Coverage says how many of the categories that apply were scored. Skipping a weak category can raise the score.
- The list of fixes puts critical barriers first, then whatever would win the most points.

The score shows where to start. It is not a legal certificate.`,
    hi: `हर प्रश्न का भार 1 से 3 तक होता है। “हाँ” पर पूरा भार, “आंशिक” पर आधा और “नहीं” पर कुछ नहीं मिलता। “लागू नहीं” गिना ही नहीं जाता, इसलिए समतल द्वार पर रैंप न होने से अंक नहीं कटते।

## श्रेणी का स्कोर
मिले अंकों को संभव अंकों से भाग दें, 100 से गुणा करें और निकटतम पूरी संख्या लें। मान लें प्रश्नों के भार 2, 2 और 1 हैं और उत्तर “हाँ”, “आंशिक” और “लागू नहीं” हैं। तब 4 में से 3 अंक मिले, यानी स्कोर 75। जिस श्रेणी में कुछ भी लागू न हो उसका स्कोर नहीं बनता।

## कुल स्कोर
यह श्रेणियों के स्कोर का औसत है, जिसमें ज़्यादा ज़रूरी श्रेणियों का भार ज़्यादा होता है। 50 से कम लाल, 50 से 79 पीला, और 80 या अधिक हरा है।

## केवल संख्या न देखें
- गंभीर बाधा वह “नहीं” है जो किसी को बाहर रोक दे, जैसे केवल सीढ़ियों वाला द्वार। अच्छे स्कोर वाले स्थान में भी यह हो सकती है।
- कवरेज बताता है कि लागू श्रेणियों में से कितनी का स्कोर बना। कमज़ोर श्रेणी छोड़ने से स्कोर बढ़ सकता है।
- सुधारों की सूची में पहले गंभीर बाधाएँ आती हैं, फिर वे सुधार जिनसे सबसे ज़्यादा अंक मिलेंगे।

स्कोर बताता है कि शुरुआत कहाँ से करें। यह कानूनी प्रमाणपत्र नहीं है।`,
    ml: `ഓരോ ചോദ്യത്തിനും 1 മുതൽ 3 വരെ വെയിറ്റേജുണ്ട്. “ഉണ്ട്” എന്നതിന് മുഴുവനും “ഭാഗികം” എന്നതിന് പകുതിയും കിട്ടും; “ഇല്ല” എന്നതിന് ഒന്നും കിട്ടില്ല. “ബാധകമല്ല” കണക്കിലെടുക്കില്ല. അതിനാൽ നിരപ്പായ കവാടത്തിൽ റാമ്പില്ലാത്തതുകൊണ്ട് പോയിന്റ് കുറയില്ല.

## വിഭാഗത്തിന്റെ സ്കോർ
കിട്ടിയ പോയിന്റിനെ കിട്ടാവുന്ന പോയിന്റുകൊണ്ട് ഹരിച്ച്, 100 കൊണ്ട് ഗുണിച്ച്, അടുത്ത പൂർണസംഖ്യയാക്കുക. വെയിറ്റേജ് 2, 2, 1 ഉള്ള ചോദ്യങ്ങൾക്ക് “ഉണ്ട്”, “ഭാഗികം”, “ബാധകമല്ല” എന്നാണ് ഉത്തരമെങ്കിൽ 4 പോയിന്റിൽ 3 കിട്ടും; സ്കോർ 75. ഒന്നും ബാധകമല്ലാത്ത വിഭാഗത്തിന് സ്കോറില്ല.

## ആകെ സ്കോർ
വിഭാഗങ്ങളുടെ സ്കോറുകളുടെ ശരാശരിയാണിത്; പ്രധാന വിഭാഗങ്ങൾക്ക് കൂടുതൽ വെയിറ്റേജുണ്ട്. 50 തികഞ്ഞില്ലെങ്കിൽ ചുവപ്പ്, 50 മുതൽ 79 വരെ മഞ്ഞ, 80 മുതൽ പച്ച.

## സംഖ്യ മാത്രം നോക്കരുത്
- പടികൾ മാത്രമുള്ള കവാടം പോലെ, ഒരാളെ പുറത്തുനിർത്തുന്ന “ഇല്ല” ആണ് ഗുരുതര തടസ്സം. നല്ല സ്കോറുള്ള സ്ഥലത്തും ഇതുണ്ടാകാം.
- ബാധകമായ എത്ര വിഭാഗങ്ങൾക്ക് സ്കോർ കിട്ടി എന്നാണ് കവറേജ് പറയുന്നത്. മോശം വിഭാഗം ഒഴിവാക്കിയാൽ സ്കോർ കൂടാം.
- പരിഹാരങ്ങളുടെ പട്ടികയിൽ ആദ്യം ഗുരുതര തടസ്സങ്ങളും പിന്നെ കൂടുതൽ പോയിന്റ് നേടിത്തരുന്നവയും വരും.

എവിടെ തുടങ്ങണമെന്നാണ് സ്കോർ കാണിക്കുന്നത്. ഇത് നിയമപരമായ സാക്ഷ്യപത്രമല്ല.`,
  },
};
