import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const parking: Article = {
  id: ARTICLE_IDS.parking,
  category: 'parking',
  updatedAt: '2027-01-06T00:00:00.000Z',
  title: {
    en: 'Parking and drop-off',
    hi: 'पार्किंग और उतरने की जगह',
    ml: 'പാർക്കിങ്ങും വണ്ടിയിറങ്ങുന്ന സ്ഥലവും',
  },
  body: {
    en: `A wheelchair user has to open the car door fully and set the chair beside it. In an ordinary bay, the next car makes that impossible. For someone who walks with pain, the distance to the door matters just as much.

## How to check
- In each car park, count all the bays and the reserved ones. Look for 1 reserved bay in every 50, and never fewer than one.
- Measure across the reserved bay nearest the entrance, including any striped area. Look for 3600 mm.
- Follow the route a wheelchair would take to the entrance. It should be 30 m or less, with no step.
- Find where a car or auto can stop to let someone out.

## Common mistakes
- Measuring the distance in a straight line, across a kerb or lawn.
- Counting a bay that staff vehicles or stored goods always fill.
- Choosing Not applicable because no bay is reserved. If anyone can park here, the answer is No.

## Low-cost fixes
- Repaint three ordinary bays as two wide ones.
- Put a sign on a post, since a parked car hides a painted symbol.
- Tell the guards who the bays are for, and let them admit autos for drop-off.`,
    hi: `व्हीलचेयर वाले व्यक्ति को कार का दरवाज़ा पूरा खोलकर कुर्सी बगल में रखनी होती है। सामान्य जगह में पास खड़ी कार यह नहीं होने देती। जिसे चलने में दर्द हो, उसके लिए द्वार की दूरी भी उतनी ही अहम है।

## कैसे जाँचें
- हर पार्किंग में कुल और आरक्षित जगहें गिनें। हर 50 में 1 आरक्षित हो, और छोटी पार्किंग में भी कम से कम एक।
- द्वार के सबसे पास की आरक्षित जगह की चौड़ाई धारीदार पट्टी समेत नापें। 3600 मिमी होनी चाहिए।
- व्हीलचेयर के रास्ते से द्वार तक चलें। दूरी 30 मीटर या कम हो और कोई सीढ़ी न हो।
- देखें कि कार या ऑटो सवारी उतारने के लिए कहाँ रुक सकता है।

## आम गलतियाँ
- ऊँचे किनारे या घास के ऊपर से सीधी रेखा में दूरी नापना।
- ऐसी जगह गिनना जिसमें हमेशा कर्मचारियों की गाड़ी या सामान रहता है।
- कोई जगह आरक्षित न होने पर “लागू नहीं” चुनना। यहाँ कोई भी गाड़ी खड़ी कर सकता है तो उत्तर “नहीं” है।

## सस्ते सुधार
- तीन सामान्य जगहों को रँगकर दो चौड़ी जगहें बनाएँ।
- खंभे पर बोर्ड लगाएँ, क्योंकि खड़ी कार ज़मीन का चिह्न ढक देती है।
- गार्ड को बताएँ कि जगहें किसके लिए हैं, और सवारी उतारने के लिए ऑटो अंदर आने दें।`,
    ml: `വീൽചെയർ ഉപയോഗിക്കുന്നയാൾക്ക് കാറിന്റെ വാതിൽ മുഴുവൻ തുറന്ന് കസേര അരികിൽ വയ്ക്കണം. സാധാരണ ഇടത്തിൽ അടുത്ത കാർ അതിനു സമ്മതിക്കില്ല. വേദനയോടെ നടക്കുന്നവർക്ക് കവാടത്തിലേക്കുള്ള ദൂരവും അത്രതന്നെ പ്രധാനമാണ്.

## എങ്ങനെ പരിശോധിക്കാം
- ഓരോ പാർക്കിങ്ങിലും ആകെ ഇടങ്ങളും മാറ്റിവച്ചവയും എണ്ണുക. ഓരോ 50 ഇടങ്ങളിലും 1 വേണം; ചെറിയ പാർക്കിങ്ങിലും ഒന്നെങ്കിലും.
- കവാടത്തിന് ഏറ്റവും അടുത്ത് മാറ്റിവച്ച ഇടത്തിന്റെ വീതി വരയിട്ട ഭാഗം ഉൾപ്പെടെ അളക്കുക. 3600 മി.മീ. വേണം.
- വീൽചെയർ പോകുന്ന വഴിയിലൂടെ കവാടം വരെ നടക്കുക. ദൂരം 30 മീറ്റർ കവിയരുത്; പടി പാടില്ല.
- ആളെ ഇറക്കാൻ കാറോ ഓട്ടോയോ എവിടെ നിർത്താമെന്നു നോക്കുക.

## പതിവു തെറ്റുകൾ
- തിട്ടയ്ക്കോ പുല്ലിനോ കുറുകെ നേർരേഖയിൽ ദൂരം അളക്കുന്നത്.
- ജീവനക്കാരുടെ വണ്ടിയോ സാധനങ്ങളോ എപ്പോഴും കിടക്കുന്ന ഇടം എണ്ണുന്നത്.
- ഇടം മാറ്റിവച്ചിട്ടില്ലാത്തതിനാൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുന്നത്. ആർക്കെങ്കിലും ഇവിടെ പാർക്ക് ചെയ്യാമെങ്കിൽ ഉത്തരം “ഇല്ല” എന്നാണ്.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- മൂന്ന് സാധാരണ ഇടങ്ങൾ വീതിയുള്ള രണ്ടെണ്ണമായി മാറ്റിവരയ്ക്കുക.
- തൂണിൽ ബോർഡ് വയ്ക്കുക; നിലത്തെ ചിഹ്നം കാർ നിർത്തിയാൽ മറയും.
- ഇടങ്ങൾ ആർക്കുള്ളതാണെന്ന് കാവൽക്കാരോടു പറയുക. ആളെ ഇറക്കാൻ ഓട്ടോകളെ അകത്തു വിടുക.`,
  },
};
