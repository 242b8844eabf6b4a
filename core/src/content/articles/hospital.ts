import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const hospital: Article = {
  id: ARTICLE_IDS.hospital,
  category: 'hospital',
  updatedAt: '2027-01-01T00:00:00.000Z',
  title: {en: 'Hospitals and clinics', hi: 'अस्पताल और क्लिनिक', ml: 'ആശുപത്രികളും ക്ലിനിക്കുകളും'},
  body: {
    en: `Many people who come to a hospital cannot walk far, see well or hear well that day. Barriers here mean missed turns, and examinations done badly in a wheelchair or not at all.

## How to check
- Arrange your visit with the hospital, and enter care areas only with staff. Never photograph patients or their records.
- At the outpatient entrance, ask for a wheelchair. Try its brakes and footrests.
- In the busiest waiting area, watch 3 patients being called. Each call should be both spoken and shown.
- In an empty room, ask staff to lower the examination couch. Measure from the floor to its top. At 500 mm or less, a person can slide across from a wheelchair.
- Ask which wards have an accessible toilet, and look at one.

## Common mistakes
- Counting a token display that is switched off.
- Taking a footstool for an adjustable couch.
- Assuming that ward toilets match the one in the lobby.

## Low-cost fixes
- Give one person the job of returning wheelchairs to the entrance.
- Ask deaf and blind patients how they want to be called, and note it on their token.
- Add grab bars and a shower chair to a toilet in each ward.`,
    hi: `अस्पताल आने वाले बहुत से लोग उस दिन ज़्यादा चल, ठीक से देख या सुन नहीं पाते। यहाँ बाधाओं का मतलब है बारी छूटना, और जाँच का व्हीलचेयर पर ही अधूरा होना या बिल्कुल न होना।

## कैसे जाँचें
- अस्पताल से समय तय करें और इलाज वाली जगहों में कर्मचारियों के साथ ही जाएँ। मरीज़ों या उनके कागज़ों की फ़ोटो कभी न लें।
- ओपीडी के द्वार पर व्हीलचेयर माँगें। उसके ब्रेक और पायदान जाँचें।
- सबसे व्यस्त प्रतीक्षालय में 3 मरीज़ों का बुलावा देखें। हर बुलावा बोला भी जाए और दिखाया भी।
- खाली कमरे में जाँच का बिस्तर नीचे करवाएँ। फ़र्श से उसके ऊपर तक नापें। 500 मिमी या कम हो तो व्यक्ति व्हीलचेयर से सरककर उस पर जा सकता है।
- पूछें कि किन वार्डों में सुगम्य शौचालय है, और एक देखें।

## आम गलतियाँ
- बंद पड़ी टोकन स्क्रीन गिनना।
- चढ़ने के स्टूल को ऊँचा-नीचा होने वाले बिस्तर के बराबर मानना।
- मान लेना कि वार्ड के शौचालय भी लॉबी वाले जैसे होंगे।

## सस्ते सुधार
- व्हीलचेयर वापस द्वार पर लाने की ज़िम्मेदारी एक व्यक्ति को दें।
- बधिर और दृष्टिबाधित मरीज़ों से पूछें कि उन्हें कैसे बुलाया जाए, और टोकन पर लिख दें।
- हर वार्ड के एक शौचालय में पकड़ने की छड़ें और नहाने की कुर्सी दें।`,
    ml: `ആശുപത്രിയിലെത്തുന്ന പലർക്കും അന്ന് അധികം നടക്കാനോ നന്നായി കാണാനോ കേൾക്കാനോ കഴിയില്ല. ഇവിടെ തടസ്സങ്ങളുണ്ടെങ്കിൽ ഊഴം നഷ്ടപ്പെടും; പരിശോധന വീൽചെയറിൽത്തന്നെ അപൂർണമായി നടക്കും, അല്ലെങ്കിൽ മുടങ്ങും.

## എങ്ങനെ പരിശോധിക്കാം
- ആശുപത്രിയുമായി സമയം നിശ്ചയിക്കുക. ചികിത്സാസ്ഥലങ്ങളിൽ ജീവനക്കാരോടൊപ്പം മാത്രം കയറുക. രോഗികളുടെയോ രേഖകളുടെയോ ഫോട്ടോ എടുക്കരുത്.
- ഒ.പി. കവാടത്തിൽ വീൽചെയർ ചോദിക്കുക. ബ്രേക്കും ചവിട്ടുപടിയും പരിശോധിക്കുക.
- തിരക്കേറിയ കാത്തിരിപ്പുസ്ഥലത്ത് 3 രോഗികളെ വിളിക്കുന്നത് ശ്രദ്ധിക്കുക. ഓരോ വിളിയും പറയുകയും കാണിക്കുകയും വേണം.
- ഒഴിഞ്ഞ മുറിയിൽ പരിശോധനാക്കട്ടിൽ താഴ്ത്താൻ പറയുക. തറയിൽനിന്ന് മുകൾഭാഗം വരെ അളക്കുക. 500 മി.മീ. കവിയുന്നില്ലെങ്കിൽ വീൽചെയറിൽനിന്ന് നിരങ്ങിമാറാം.
- ഏതൊക്കെ വാർഡിൽ ഭിന്നശേഷി സൗഹൃദ ശുചിമുറിയുണ്ടെന്നു ചോദിച്ച് ഒന്നു കാണുക.

## പതിവു തെറ്റുകൾ
- ഓഫാക്കിയ ടോക്കൺ സ്ക്രീൻ കണക്കാക്കുന്നത്.
- ചവിട്ടിക്കയറാനുള്ള സ്റ്റൂൾ, താഴ്ത്താവുന്ന കട്ടിലിനു പകരമായി കരുതുന്നത്.
- വാർഡിലെ ശുചിമുറിയും ലോബിയിലേതുപോലെയെന്ന് ഊഹിക്കുന്നത്.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- വീൽചെയറുകൾ കവാടത്തിൽ തിരിച്ചെത്തിക്കാൻ ഒരാളെ ചുമതലപ്പെടുത്തുക.
- കേൾവിയോ കാഴ്ചയോ ഇല്ലാത്ത രോഗികളോട് എങ്ങനെ വിളിക്കണമെന്നു ചോദിച്ച് ടോക്കണിൽ കുറിക്കുക.
- ഓരോ വാർഡിലെയും ഒരു ശുചിമുറിയിൽ പിടിക്കാൻ കമ്പികളും കുളിക്കാൻ കസേരയും വയ്ക്കുക.`,
  },
};
