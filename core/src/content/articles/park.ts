import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const park: Article = {
  id: ARTICLE_IDS.park,
  category: 'park',
  updatedAt: '2027-01-01T00:00:00.000Z',
  title: {en: 'Parks and playgrounds', hi: 'पार्क और खेल के मैदान', ml: 'പാർക്കുകളും കളിസ്ഥലങ്ങളും'},
  body: {
    en: `People come to a park to be together. If the path ends before the swings or the picnic tables, one member of the family watches from a distance.

## How to check
- List the attractions: play areas, viewpoints, shelters and kiosks. Try to reach each without crossing steps, sand or grass.
- Where a path runs beside water or a drop, look for an unbroken railing or wall. It needs a low bar or kerb that a cane will find and a wheel cannot pass.
- Look for play equipment that needs no climbing, such as a supported swing or a sound panel. Photograph it only when no child is in view.
- Find a table with one open side. Its top should be 710 to 865 mm high.

## Common mistakes
- Walking only the paved loop, and missing the last stretch of grass.
- Counting a special swing that is locked or broken.
- Overlooking a turnstile or motorbike barrier at the gate. Record that under Entrances.

## Low-cost fixes
- Open a side gate beside the turnstile.
- Lay firm matting from the path to the play area.
- Remove one bench from a picnic table, and leave paved space for a wheelchair beside the seats.`,
    hi: `लोग पार्क में साथ समय बिताने आते हैं। रास्ता झूलों या पिकनिक की मेज़ों से पहले खत्म हो जाए तो परिवार का एक सदस्य दूर से देखता रह जाता है।

## कैसे जाँचें
- आकर्षणों की सूची बनाएँ: खेल की जगहें, नज़ारे की जगहें, छतरियाँ और दुकानें। हर एक तक सीढ़ी, रेत या घास पार किए बिना पहुँचकर देखें।
- जहाँ रास्ता पानी या गहरी जगह के पास है, वहाँ लगातार रेलिंग या दीवार देखें। उसमें नीची छड़ या उठा किनारा हो जिसे छड़ी पहचान ले और पहिया पार न करे।
- खेल के ऐसे साधन खोजें जिन पर चढ़ना न पड़े, जैसे सहारे वाला झूला या आवाज़ वाला पैनल। फ़ोटो तभी लें जब कोई बच्चा उसमें न आए।
- एक ओर से खुली मेज़ खोजें। वह 710 से 865 मिमी ऊँची हो।

## आम गलतियाँ
- केवल पक्के गोल रास्ते पर चलना और आखिर की घास न देखना।
- ताले में बंद या टूटा खास झूला गिनना।
- गेट की घूमने वाली चकरी या बाइक रोकने की छड़ें न देखना। इन्हें “प्रवेश द्वार” में दर्ज करें।

## सस्ते सुधार
- चकरी के बगल का गेट खोल दें।
- रास्ते से खेल की जगह तक सख़्त मैट बिछाएँ।
- पिकनिक की मेज़ से एक बेंच हटाएँ और सीटों के पास व्हीलचेयर के लिए पक्की जगह छोड़ें।`,
    ml: `ഒരുമിച്ചിരിക്കാനാണ് ആളുകൾ പാർക്കിൽ വരുന്നത്. ഊഞ്ഞാലിനോ മേശയ്ക്കോ മുമ്പ് വഴി അവസാനിച്ചാൽ കുടുംബത്തിലൊരാൾ ദൂരെനിന്നു നോക്കിയിരിക്കേണ്ടിവരും.

## എങ്ങനെ പരിശോധിക്കാം
- ആകർഷണങ്ങളുടെ പട്ടികയുണ്ടാക്കുക: കളിസ്ഥലം, വ്യൂപോയിന്റ്, വിശ്രമപ്പുര, കട. പടിയോ മണലോ പുല്ലോ കടക്കാതെ ഓരോന്നിലും എത്താൻ ശ്രമിക്കുക.
- വഴി വെള്ളത്തിനോ താഴ്ചയ്ക്കോ അരികിലാണെങ്കിൽ മുറിയാത്ത വേലിയോ മതിലോ നോക്കുക. വടികൊണ്ട് അറിയാവുന്നതും ചക്രം കടക്കാത്തതുമായ അടിക്കമ്പിയോ തിട്ടയോ വേണം.
- താങ്ങുള്ള ഊഞ്ഞാലോ ശബ്ദപാനലോ പോലെ പിടിച്ചുകയറേണ്ടാത്ത ഉപകരണങ്ങൾ നോക്കുക. കുട്ടികൾ പതിയില്ലെങ്കിൽ മാത്രം ഫോട്ടോ എടുക്കുക.
- ഒരു വശം തുറന്ന മേശ കണ്ടെത്തുക. ഉയരം 710 മുതൽ 865 മി.മീ. വരെയാകണം.

## പതിവു തെറ്റുകൾ
- പാകിയ ചുറ്റുവഴിയിൽ മാത്രം നടന്ന്, അവസാനത്തെ പുല്ലുഭാഗം ശ്രദ്ധിക്കാത്തത്.
- പൂട്ടിയതോ കേടായതോ ആയ പ്രത്യേക ഊഞ്ഞാൽ കണക്കാക്കുന്നത്.
- കറങ്ങുന്ന ഗേറ്റോ ബൈക്ക് തടയുന്ന കമ്പിയോ വിട്ടുപോകുന്നത്. അത് “പ്രവേശന കവാടങ്ങൾ” എന്നതിൽ രേഖപ്പെടുത്തുക.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- കറങ്ങുന്ന ഗേറ്റിനരികിലെ ചെറിയ ഗേറ്റ് തുറന്നിടുക.
- വഴിയിൽനിന്ന് കളിസ്ഥലത്തേക്ക് ഉറപ്പുള്ള മാറ്റ് വിരിക്കുക.
- പിക്നിക് മേശയുടെ ഒരു ബെഞ്ച് നീക്കുക. ഇരിപ്പിടങ്ങൾക്കരികിൽ വീൽചെയറിന് പാകിയ ഇടം വിടുക.`,
  },
};
