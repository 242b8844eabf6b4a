import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const entrances: Article = {
  id: ARTICLE_IDS.entrances,
  category: 'entrances',
  updatedAt: '2027-01-06T00:00:00.000Z',
  title: {
    en: 'Getting in: steps, doors and gates',
    hi: 'अंदर आना: सीढ़ियाँ, दरवाज़े और गेट',
    ml: 'അകത്തേക്ക്: പടികൾ, വാതിലുകൾ, ഗേറ്റുകൾ',
  },
  body: {
    en: `One step or one narrow door can keep a person out of a whole building. Being carried in is not access: it is unsafe, and it depends on strangers.

## How to check
- Walk in as a first-time visitor. Check the main entrance, then add each other one that visitors use. One that is both step-free and wide enough lets a wheelchair in.
- Stand a ruler against the highest lip. Up to 13 mm is fine. Shutter tracks and the bottom bar of a gate count too.
- Open the door to a right angle. Measure from the face of the door to the frame opposite. Look for 900 mm.
- Measure from the floor to the handle: 800 to 1100 mm. Then try to open the door with a closed fist.
- Shut any glass door and look from both sides. A band at eye level should stand out.

## Common mistakes
- Measuring frame to frame. The open door takes up part of that width.
- Counting a half of a double door that stays bolted.
- Accepting a side entrance that is locked.

## Low-cost fixes
- Unbolt both halves of the door every morning.
- Bevel a small lip with cement.
- Swap round knobs for levers, and put a coloured band across glass doors.`,
    hi: `एक सीढ़ी या एक सँकरा दरवाज़ा किसी को पूरी इमारत से बाहर रख सकता है। उठाकर अंदर ले जाना सुगम्यता नहीं है: इसमें खतरा है और अजनबियों पर निर्भर रहना पड़ता है।

## कैसे जाँचें
- पहली बार आए व्यक्ति की तरह अंदर जाएँ। मुख्य द्वार जाँचें, फिर आने वालों के काम का हर दूसरा द्वार जोड़ें। एक भी द्वार बिना सीढ़ी का और पर्याप्त चौड़ा हो तो व्हीलचेयर अंदर जा सकती है।
- सबसे ऊँची दहलीज़ से स्केल सटाएँ। 13 मिमी तक ठीक है। शटर की पटरी और गेट की निचली छड़ भी गिनें।
- दरवाज़ा समकोण पर खोलें। पल्ले की सतह से सामने की चौखट तक नापें। 900 मिमी होना चाहिए।
- फ़र्श से हैंडल तक नापें: 800 से 1100 मिमी। फिर बंद मुट्ठी से दरवाज़ा खोलकर देखें।
- काँच का दरवाज़ा हो तो उसे बंद करके दोनों ओर से देखें। आँख की ऊँचाई पर पट्टी साफ़ दिखनी चाहिए।

## आम गलतियाँ
- चौखट से चौखट तक नापना। खुला पल्ला कुछ चौड़ाई घेर लेता है।
- कुंडी से बंद रहने वाला पल्ला गिनना।
- ताला लगे दूसरे द्वार को मान लेना।

## सस्ते सुधार
- हर सुबह दोनों पल्ले खोल दें।
- छोटी दहलीज़ को सीमेंट से ढलवाँ करें।
- गोल हैंडल की जगह लीवर लगाएँ और काँच के दरवाज़ों पर रंगीन पट्टी लगाएँ।`,
    ml: `ഒരു പടിയോ ഇടുങ്ങിയ ഒരു വാതിലോ മതി ഒരാളെ കെട്ടിടത്തിനു പുറത്തു നിർത്താൻ. എടുത്തു കയറ്റുന്നത് പ്രാപ്യതയല്ല: അത് അപകടമാണ്, അപരിചിതരെ ആശ്രയിക്കേണ്ടിയും വരും.

## എങ്ങനെ പരിശോധിക്കാം
- ആദ്യമായി വരുന്നയാളെപ്പോലെ അകത്തേക്കു നടക്കുക. പ്രധാന കവാടം പരിശോധിച്ചശേഷം സന്ദർശകർ ഉപയോഗിക്കുന്ന മറ്റോരോന്നും ചേർക്കുക. പടിയില്ലാത്തതും വീതിയുള്ളതുമായ ഒന്നുണ്ടെങ്കിൽ വീൽചെയറിന് കയറാം.
- ഏറ്റവും ഉയർന്ന തിട്ടയോടു ചേർത്ത് സ്കെയിൽ വയ്ക്കുക. 13 മി.മീ. വരെ കുഴപ്പമില്ല. ഷട്ടറിന്റെ ചാലും ഗേറ്റിന്റെ അടിക്കമ്പിയും കണക്കാക്കണം.
- വാതിൽ മട്ടകോണിൽ തുറക്കുക. പാളിയിൽനിന്ന് എതിരെയുള്ള കട്ടിള വരെ അളക്കുക. 900 മി.മീ. വേണം.
- തറയിൽനിന്ന് പിടി വരെ അളക്കുക: 800 മുതൽ 1100 മി.മീ. വരെ. മുഷ്ടി ചുരുട്ടി വാതിൽ തുറന്നുനോക്കുക.
- ചില്ലുവാതിലുണ്ടെങ്കിൽ അടച്ച് ഇരുവശത്തുനിന്നും നോക്കുക. കണ്ണിന്റെ ഉയരത്തിൽ ഒരു വര എടുത്തുകാണണം.

## പതിവു തെറ്റുകൾ
- കട്ടിള മുതൽ കട്ടിള വരെ അളക്കുന്നത്. തുറന്ന പാളി കുറച്ചു വീതി എടുക്കും.
- കുറ്റിയിട്ടുവച്ച പാളിയും കൂട്ടുന്നത്.
- പൂട്ടിയിട്ട മറ്റൊരു കവാടം കണക്കിലെടുക്കുന്നത്.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- ദിവസവും രാവിലെ രണ്ടു പാളിയും തുറന്നിടുക.
- ചെറിയ തിട്ട സിമന്റിട്ട് ചരിക്കുക.
- ഉരുണ്ട പിടി മാറ്റി ലിവർ വയ്ക്കുക. ചില്ലുവാതിലിൽ നിറമുള്ള വര ഒട്ടിക്കുക.`,
  },
};
