import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const serviceCounters: Article = {
  id: ARTICLE_IDS.serviceCounters,
  category: 'service_counters',
  updatedAt: '2027-01-06T00:00:00.000Z',
  title: {
    en: 'Counters and talking with visitors',
    hi: 'काउंटर और आने वालों से बातचीत',
    ml: 'കൗണ്ടറുകളും സന്ദർശകരോടുള്ള സംസാരവും',
  },
  body: {
    en: `The counter is where a visit succeeds or fails. A person who cannot see over it, or hear through its glass, has to hand their private business to someone else.

## How to check
- At each counter, find the lowest part where staff serve. Measure from the floor on the visitor’s side to its top. It should be no higher than 800 mm.
- Measure to the underside. Knees need 680 mm.
- Ask: “A deaf person has come alone. What do you do?” Ask to be shown.
- Look for the ear symbol of a hearing loop, which sends speech straight to a hearing aid. Ask staff to switch it on.
- Sit where people wait. Look for seats with backs and armrests, in sight of the counter.
- Try the drinking water tap with a closed fist. It should be no higher than 915 mm.

## Common mistakes
- Counting a low counter that is closed or piled with files.
- Measuring on the staff side, where the floor may be raised.
- Accepting “they bring a relative” as a way to communicate.

## Low-cost fixes
- Put an ordinary table beside the high counter and serve from it.
- Keep pen and paper ready, and take notices off the glass so that faces can be seen.
- Speak to the visitor, not to their companion.`,
    hi: `काम बनेगा या नहीं, यह काउंटर पर तय होता है। जो उसके ऊपर से देख न सके या काँच के पार सुन न सके, उसे अपना निजी काम किसी और को सौंपना पड़ता है।

## कैसे जाँचें
- हर काउंटर पर वह सबसे नीचा हिस्सा खोजें जहाँ कर्मचारी सेवा देते हैं। आने वाले की ओर के फ़र्श से ऊपरी सतह तक नापें। यह 800 मिमी से ऊँची न हो।
- निचली सतह तक नापें। घुटनों को 680 मिमी चाहिए।
- पूछें: “कोई बधिर व्यक्ति अकेले आया है। आप क्या करेंगे?” करके दिखाने को कहें।
- हियरिंग लूप का कान वाला चिह्न खोजें; लूप आवाज़ सीधे श्रवण यंत्र तक भेजता है। उसे चालू करवाएँ।
- जहाँ लोग इंतज़ार करते हैं वहाँ बैठें। पीठ और हत्थों वाली सीटें हों, जहाँ से काउंटर दिखे।
- पीने के पानी का नल बंद मुट्ठी से चलाएँ। वह 915 मिमी से ऊँचा न हो।

## आम गलतियाँ
- बंद पड़ा या फ़ाइलों से लदा नीचा काउंटर गिनना।
- कर्मचारियों की ओर से नापना, जहाँ फ़र्श ऊँचा हो सकता है।
- “वे रिश्तेदार को साथ लाते हैं” को बातचीत का तरीका मान लेना।

## सस्ते सुधार
- ऊँचे काउंटर के पास साधारण मेज़ रखकर उससे सेवा दें।
- कागज़-कलम तैयार रखें और काँच से नोटिस हटाएँ ताकि चेहरा दिखे।
- आने वाले से ही बात करें, उसके साथी से नहीं।`,
    ml: `വന്ന കാര്യം നടക്കുമോ എന്നു തീരുമാനിക്കുന്നത് കൗണ്ടറിലാണ്. അതിനു മുകളിലൂടെ കാണാനോ ചില്ലിലൂടെ കേൾക്കാനോ കഴിയാത്തയാൾക്ക് സ്വകാര്യ കാര്യങ്ങൾ മറ്റൊരാളെ ഏൽപ്പിക്കേണ്ടിവരും.

## എങ്ങനെ പരിശോധിക്കാം
- ഓരോ കൗണ്ടറിലും ജീവനക്കാർ സേവനം നൽകുന്ന ഏറ്റവും താഴ്ന്ന ഭാഗം കണ്ടെത്തുക. സന്ദർശകരുടെ വശത്തെ തറയിൽനിന്ന് മുകൾഭാഗം വരെ അളക്കുക. 800 മി.മീ. കവിയരുത്.
- അടിഭാഗം വരെ അളക്കുക. കാൽമുട്ടിന് 680 മി.മീ. വേണം.
- “കേൾവിയില്ലാത്ത ഒരാൾ തനിച്ചു വന്നാൽ എന്തു ചെയ്യും?” എന്നു ചോദിക്കുക. കാണിച്ചുതരാൻ പറയുക.
- സംസാരം നേരെ ശ്രവണസഹായിയിൽ എത്തിക്കുന്ന ഹിയറിങ് ലൂപ്പിന്റെ ചെവിചിഹ്നം നോക്കുക. അത് ഓണാക്കാൻ പറയുക.
- ആളുകൾ കാത്തിരിക്കുന്നിടത്ത് ഇരുന്നുനോക്കുക. കൗണ്ടർ കാണാവുന്നിടത്ത് ചാരും കൈത്താങ്ങുമുള്ള ഇരിപ്പിടങ്ങൾ വേണം.
- കുടിവെള്ള ടാപ്പ് മുഷ്ടി ചുരുട്ടി തുറക്കുക. ഉയരം 915 മി.മീ. കവിയരുത്.

## പതിവു തെറ്റുകൾ
- അടച്ചിട്ടതോ ഫയലുകൾ കൂട്ടിയിട്ടതോ ആയ താഴ്ന്ന കൗണ്ടർ കണക്കാക്കുന്നത്.
- ജീവനക്കാരുടെ വശത്തുനിന്ന് അളക്കുന്നത്. അവിടെ തറ ഉയർന്നതാകാം.
- “അവർ ബന്ധുവിനെ കൂട്ടിവരും” എന്നത് ആശയവിനിമയ മാർഗമായി അംഗീകരിക്കുന്നത്.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- ഉയർന്ന കൗണ്ടറിനരികിൽ സാധാരണ മേശയിട്ട് സേവനം നൽകുക.
- പേനയും കടലാസും കരുതുക. മുഖം കാണാനായി ചില്ലിലെ നോട്ടീസുകൾ മാറ്റുക.
- സന്ദർശകരോടു നേരിട്ട് സംസാരിക്കുക, കൂടെ വന്നയാളോടല്ല.`,
  },
};
