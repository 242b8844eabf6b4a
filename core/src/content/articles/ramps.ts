import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const ramps: Article = {
  id: ARTICLE_IDS.ramps,
  category: 'entrances',
  updatedAt: '2027-01-06T00:00:00.000Z',
  title: {
    en: 'Ramps and how to measure a slope',
    hi: 'रैंप और ढलान नापने का तरीका',
    ml: 'റാമ്പുകളും ചരിവ് അളക്കുന്ന വിധവും',
  },
  body: {
    en: `A ramp that is too steep can tip a wheelchair over. A good one also serves older people, prams and trolleys. A level entrance needs no ramp: choose Not applicable.

## How to check
- Find the steepest stretch. Rest one end of a straight board on it, point the board downhill, and lift the other end until it is level.
- The length of the board is the run. The gap under its raised end is the rise.
- Divide run by rise. A run of 600 mm and a rise of 50 mm give 1:12. A bigger second number is gentler.
- Anything steeper than 1:8 is a critical barrier, even though it has no steps. If an entrance has several ramps, check the gentlest.
- Measure the width between the rails. Look for 1200 mm.
- Check for rails on both sides, 760 to 900 mm high, and level landings 1500 mm long.

## Common mistakes
- Reading 1:8 as better than 1:12. It is much steeper.
- Counting a landing as part of the run.
- Missing a lip at the bottom, or a door that swings over the slope.

## Low-cost fixes
- Move scooters and plant pots off the ramp.
- Add non-slip strips and a raised edge.
- Add the missing rail. A steep ramp, though, has to be rebuilt longer.`,
    hi: `बहुत तेज़ ढलान पर व्हीलचेयर पलट सकती है। अच्छा रैंप बुज़ुर्गों, बच्चागाड़ी और ट्रॉली के भी काम आता है। समतल द्वार पर रैंप की ज़रूरत नहीं: “लागू नहीं” चुनें।

## कैसे जाँचें
- सबसे तेज़ ढलान वाला हिस्सा खोजें। सीधे पटरे का एक सिरा उस पर टिकाएँ, पटरा उतार की ओर रखें और दूसरा सिरा तब तक उठाएँ जब तक वह समतल न हो जाए।
- पटरे की लंबाई ही समतल लंबाई है। उठे सिरे के नीचे की खाली जगह ऊँचाई है।
- लंबाई को ऊँचाई से भाग दें। 600 मिमी लंबाई और 50 मिमी ऊँचाई का मतलब 1:12 है। दूसरी संख्या जितनी बड़ी, ढलान उतनी हल्की।
- 1:8 से तेज़ ढलान गंभीर बाधा है, भले ही उसमें सीढ़ी न हो। एक द्वार पर कई रैंप हों तो सबसे हल्की ढलान वाला जाँचें।
- रेलिंग के बीच चौड़ाई नापें। 1200 मिमी होनी चाहिए।
- दोनों ओर 760 से 900 मिमी ऊँची रेलिंग और 1500 मिमी लंबी समतल जगहें देखें।

## आम गलतियाँ
- 1:8 को 1:12 से बेहतर समझना। वह कहीं ज़्यादा तेज़ है।
- समतल हिस्से को भी लंबाई में जोड़ना।
- नीचे का उभार या ढलान पर खुलता दरवाज़ा न देखना।

## सस्ते सुधार
- रैंप से स्कूटर और गमले हटाएँ।
- फिसलन-रोधी पट्टियाँ और उठा हुआ किनारा लगाएँ।
- छूटी हुई रेलिंग लगाएँ। पर तेज़ ढलान वाला रैंप लंबा करके दोबारा ही बनाना होगा।`,
    ml: `കുത്തനെയുള്ള റാമ്പിൽ വീൽചെയർ മറിയാം. നല്ല റാമ്പ് പ്രായമായവർക്കും കുഞ്ഞുങ്ങളുടെ വണ്ടിക്കും ട്രോളിക്കും ഉപകരിക്കും. നിരപ്പായ കവാടത്തിന് റാമ്പ് വേണ്ട: “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.

## എങ്ങനെ പരിശോധിക്കാം
- ഏറ്റവും കുത്തനെയുള്ള ഭാഗം കണ്ടെത്തുക. വളവില്ലാത്ത പലകയുടെ ഒരറ്റം അവിടെ വച്ച്, ഇറക്കത്തിലേക്കു നീട്ടി, നിരപ്പാകുംവരെ മറ്റേ അറ്റം ഉയർത്തുക.
- പലകയുടെ നീളമാണ് തിരശ്ചീന നീളം. ഉയർത്തിയ അറ്റത്തിനടിയിലെ വിടവാണ് ഉയരം.
- നീളത്തെ ഉയരംകൊണ്ട് ഹരിക്കുക. നീളം 600 മി.മീ., ഉയരം 50 മി.മീ. എങ്കിൽ ചരിവ് 1:12. രണ്ടാമത്തെ സംഖ്യ കൂടുംതോറും ചരിവ് കുറയും.
- പടിയില്ലെങ്കിലും, 1:8 കവിയുന്ന ചരിവ് ഗുരുതര തടസ്സമാണ്. ഒരു കവാടത്തിൽ പല റാമ്പുണ്ടെങ്കിൽ ചരിവ് ഏറ്റവും കുറഞ്ഞത് പരിശോധിക്കുക.
- കൈവരികൾക്കിടയിലെ വീതി അളക്കുക. 1200 മി.മീ. വേണം.
- ഇരുവശത്തും 760 മുതൽ 900 മി.മീ. വരെ ഉയരത്തിൽ കൈവരിയും 1500 മി.മീ. നീളത്തിൽ നിരപ്പായ ഇടങ്ങളും ഉണ്ടോ എന്നു നോക്കുക.

## പതിവു തെറ്റുകൾ
- 1:8 ആണ് 1:12 എന്നതിനേക്കാൾ നല്ലതെന്നു കരുതുന്നത്. അത് വളരെ കുത്തനെയാണ്.
- നിരപ്പായ ഭാഗവും നീളത്തിൽ കൂട്ടുന്നത്.
- താഴത്തെ തിട്ടയോ ചരിവിലേക്കു തുറക്കുന്ന വാതിലോ ശ്രദ്ധിക്കാത്തത്.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- റാമ്പിലെ സ്കൂട്ടറുകളും ചെടിച്ചട്ടികളും മാറ്റുക.
- വഴുക്കാത്ത സ്ട്രിപ്പുകളും ഉയർന്ന അരികും ചേർക്കുക.
- ഇല്ലാത്ത കൈവരി പിടിപ്പിക്കുക. എന്നാൽ കുത്തനെയുള്ള റാമ്പ് നീളം കൂട്ടി പുതുക്കിപ്പണിയുകതന്നെ വേണം.`,
  },
};
