import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const lifts: Article = {
  id: ARTICLE_IDS.lifts,
  category: 'lifts',
  updatedAt: '2027-01-06T00:00:00.000Z',
  title: {en: 'Lifts and upper floors', hi: 'लिफ़्ट और ऊपर की मंज़िलें', ml: 'ലിഫ്റ്റുകളും മുകൾനിലകളും'},
  body: {
    en: `A service upstairs is closed to anyone who cannot climb. If visitors use only the entrance floor, no lift is needed: choose Not applicable, and the score loses nothing. The same goes for a building with no lift where ramps reach every floor.

## How to check
- Add each public lift, and ride it to every floor that visitors use. Add one too for a block that needs a lift and has none.
- Have someone hold the door-open button while you measure the opening. Look for 900 mm.
- Read the plate inside. A lift for 13 persons has room for a wheelchair and a helper.
- Measure to the highest button, inside and outside. It should be no higher than 1200 mm.
- Feel for Braille, listen for the floor to be spoken, and watch the display.

## Common mistakes
- Counting a lift that is switched off or broken today. That is a No.
- Missing the steps on the way to the lift.
- Counting an escalator as a lift.

## Low-cost fixes
- Leave the lift on and unlocked during opening hours.
- Ask the lift company to turn on the voice and hold the doors open longer.
- Stick Braille labels beside the buttons.
- Where there is no lift, put a bell downstairs and have staff come down.`,
    hi: `जो सीढ़ी नहीं चढ़ सकता, उसके लिए ऊपर की सेवा बंद है। लोग केवल प्रवेश वाली मंज़िल पर आते हों तो लिफ़्ट की ज़रूरत नहीं: “लागू नहीं” चुनें, स्कोर नहीं घटेगा। यही उस इमारत पर लागू है जिसमें लिफ़्ट की जगह हर मंज़िल तक रैंप है।

## कैसे जाँचें
- हर सार्वजनिक लिफ़्ट जोड़ें और उसमें आने वालों के काम की हर मंज़िल तक जाएँ। जिस भवन में लिफ़्ट चाहिए पर है नहीं, उसके लिए भी एक जोड़ें।
- किसी से दरवाज़ा खोलने का बटन दबवाकर खुली चौड़ाई नापें। 900 मिमी होनी चाहिए।
- अंदर की प्लेट पढ़ें। 13 व्यक्तियों की लिफ़्ट में व्हीलचेयर और सहायक की जगह होती है।
- अंदर और बाहर सबसे ऊँचे बटन तक नापें। वह 1200 मिमी से ऊँचा न हो।
- ब्रेल छूकर देखें, मंज़िल की घोषणा सुनें और स्क्रीन देखें।

## आम गलतियाँ
- आज बंद या खराब पड़ी लिफ़्ट गिनना। इसका उत्तर “नहीं” है।
- लिफ़्ट के रास्ते की सीढ़ियाँ न देखना।
- एस्केलेटर को लिफ़्ट मानना।

## सस्ते सुधार
- काम के समय लिफ़्ट चालू और बिना ताले के रखें।
- लिफ़्ट कंपनी से घोषणा चालू कराएँ और दरवाज़े खुले रहने का समय बढ़वाएँ।
- बटनों के पास ब्रेल लेबल चिपकाएँ।
- लिफ़्ट न हो तो नीचे घंटी लगाएँ और कर्मचारी नीचे आकर सेवा दें।`,
    ml: `പടി കയറാനാവാത്തവർക്ക് മുകൾനിലയിലെ സേവനം കിട്ടില്ല. സന്ദർശകർ കവാടമുള്ള നില മാത്രമേ ഉപയോഗിക്കുന്നുള്ളൂവെങ്കിൽ ലിഫ്റ്റ് വേണ്ട: “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക; സ്കോർ കുറയില്ല. ലിഫ്റ്റിനു പകരം എല്ലാ നിലയിലേക്കും റാമ്പുള്ള കെട്ടിടത്തിനും ഇതുതന്നെ.

## എങ്ങനെ പരിശോധിക്കാം
- ഓരോ പൊതു ലിഫ്റ്റും ചേർത്ത്, സന്ദർശകർ ഉപയോഗിക്കുന്ന എല്ലാ നിലയിലേക്കും അതിൽ പോകുക. ലിഫ്റ്റ് വേണ്ടിയിട്ടും ഇല്ലാത്ത കെട്ടിടത്തിനും ഒന്ന് ചേർക്കുക.
- വാതിൽ തുറക്കുന്ന ബട്ടൺ മറ്റൊരാൾ അമർത്തിപ്പിടിക്കുമ്പോൾ വീതി അളക്കുക. 900 മി.മീ. വേണം.
- ഉള്ളിലെ ഫലകം വായിക്കുക. 13 പേർക്കുള്ള ലിഫ്റ്റിൽ വീൽചെയറിനും സഹായിക്കും ഇടമുണ്ട്.
- അകത്തും പുറത്തും ഏറ്റവും മുകളിലെ ബട്ടൺ വരെ അളക്കുക. 1200 മി.മീ. കവിയരുത്.
- ബ്രെയിൽ തൊട്ടുനോക്കുക, നില പറയുന്നുണ്ടോ എന്നു കേൾക്കുക, സ്ക്രീൻ നോക്കുക.

## പതിവു തെറ്റുകൾ
- ഇന്ന് ഓഫാക്കിയതോ കേടായതോ ആയ ലിഫ്റ്റ് കണക്കാക്കുന്നത്. ഉത്തരം “ഇല്ല” എന്നാണ്.
- ലിഫ്റ്റിലേക്കുള്ള വഴിയിലെ പടികൾ ശ്രദ്ധിക്കാത്തത്.
- എസ്കലേറ്റർ ലിഫ്റ്റായി കരുതുന്നത്.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- പ്രവൃത്തിസമയത്ത് ലിഫ്റ്റ് ഓണാക്കി, പൂട്ടാതെ ഇടുക.
- ശബ്ദ അറിയിപ്പ് ഓണാക്കാനും വാതിൽ കൂടുതൽ നേരം തുറന്നിരിക്കാനും ലിഫ്റ്റ് കമ്പനിയോടു പറയുക.
- ബട്ടണുകൾക്കരികിൽ ബ്രെയിൽ ലേബൽ ഒട്ടിക്കുക.
- ലിഫ്റ്റില്ലെങ്കിൽ താഴെ ബെൽ വയ്ക്കുക; ജീവനക്കാർ ഇറങ്ങിവന്ന് സേവനം നൽകട്ടെ.`,
  },
};
