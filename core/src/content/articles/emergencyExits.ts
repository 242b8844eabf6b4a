import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const emergencyExits: Article = {
  id: ARTICLE_IDS.emergencyExits,
  category: 'emergency_exits',
  updatedAt: '2027-01-06T00:00:00.000Z',
  title: {
    en: 'Getting everyone out in an emergency',
    hi: 'आपात स्थिति में सबको बाहर निकालना',
    ml: 'അപകടസമയത്ത് എല്ലാവരെയും പുറത്തെത്തിക്കാൻ',
  },
  body: {
    en: `In a fire, ordinary lifts must not be used, a deaf person may not hear the alarm, and a locked exit is no exit. These questions cover access only. They do not replace a fire safety inspection.

## How to check
- Start in the furthest public room and follow the exit signs. Each turn needs a sign that would show in the dark.
- Add each exit that visitors are directed to. From the entrance floor, each should lead without steps to the assembly point or open ground.
- Measure the clear width of the exit. Look for 1200 mm.
- Look for flashing lights as well as sounders, in the toilets too. Ask when they were last tested.
- On each upper floor, look for a refuge: a protected space by the stairs where a wheelchair user can wait and call for help.
- Ask to see the plan. It should say who helps, and how a wheelchair user gets down from an upper floor.
- Never set off an alarm or open an alarmed door yourself.

## Common mistakes
- Stopping at the door. The steps are often just outside.
- Counting an exit whose key is kept in the office.

## Low-cost fixes
- Unlock exits and clear what is stored in front of them. If you find one locked, tell the person in charge today.
- Put up glow-in-the-dark arrows.
- Name helpers for each floor, and include disabled people in drills.`,
    hi: `आग लगने पर सामान्य लिफ़्ट इस्तेमाल नहीं करनी चाहिए, बधिर व्यक्ति अलार्म शायद न सुने, और ताला लगा निकास किसी काम का नहीं। ये प्रश्न केवल सुगम्यता के हैं। ये अग्नि सुरक्षा जाँच की जगह नहीं लेते।

## कैसे जाँचें
- सबसे दूर के सार्वजनिक कमरे से निकास के बोर्डों के सहारे चलें। हर मोड़ पर अँधेरे में दिखने वाला बोर्ड चाहिए।
- हर वह निकास जोड़ें जिसकी ओर आने वालों को भेजा जाता है। प्रवेश वाली मंज़िल से हर एक बिना सीढ़ी के इकट्ठा होने की जगह या खुले मैदान तक जाए।
- निकास की खाली चौड़ाई नापें। 1200 मिमी होनी चाहिए।
- सायरन के साथ चमकती बत्तियाँ देखें, शौचालयों में भी। पूछें कि पिछली जाँच कब हुई थी।
- ऊपर की हर मंज़िल पर सुरक्षित जगह खोजें: सीढ़ी के पास ऐसी बची हुई जगह जहाँ व्हीलचेयर वाला व्यक्ति रुककर मदद बुला सके।
- योजना दिखाने को कहें। उसमें लिखा हो कि कौन मदद करेगा और व्हीलचेयर वाला व्यक्ति ऊपर से कैसे उतरेगा।
- खुद कभी अलार्म न बजाएँ और अलार्म वाला दरवाज़ा न खोलें।

## आम गलतियाँ
- दरवाज़े पर ही रुक जाना। सीढ़ियाँ अक्सर ठीक बाहर होती हैं।
- ऐसा निकास गिनना जिसकी चाबी दफ़्तर में रहती है।

## सस्ते सुधार
- निकास के ताले खोलें और सामने का सामान हटाएँ। ताला लगा मिले तो आज ही प्रभारी को बताएँ।
- अँधेरे में चमकने वाले तीर लगाएँ।
- हर मंज़िल के मददगार तय करें और अभ्यास में दिव्यांगजनों को शामिल करें।`,
    ml: `തീപിടിത്തത്തിൽ സാധാരണ ലിഫ്റ്റ് ഉപയോഗിക്കരുത്; ബധിരർ അലാറം കേട്ടെന്നുവരില്ല; പൂട്ടിയ വാതിൽ രക്ഷാമാർഗവുമല്ല. ഈ ചോദ്യങ്ങൾ പ്രാപ്യതയെക്കുറിച്ചു മാത്രമാണ്. അഗ്നിസുരക്ഷാ പരിശോധനയ്ക്കു പകരമല്ല.

## എങ്ങനെ പരിശോധിക്കാം
- ഏറ്റവും അകലെയുള്ള പൊതുമുറിയിൽനിന്ന് എക്സിറ്റ് ബോർഡുകൾ പിന്തുടരുക. ഓരോ തിരിവിലും ഇരുട്ടിൽ കാണുന്ന ബോർഡ് വേണം.
- സന്ദർശകരെ നയിക്കുന്ന ഓരോ രക്ഷാമാർഗവും ചേർക്കുക. കവാടമുള്ള നിലയിൽനിന്ന് ഓരോന്നും പടിയില്ലാതെ ഒത്തുചേരൽ സ്ഥലത്തോ തുറസ്സിലോ എത്തണം.
- രക്ഷാവാതിലിന്റെ വീതി അളക്കുക. 1200 മി.മീ. വേണം.
- ശുചിമുറികളിലടക്കം സൈറണിനൊപ്പം മിന്നുന്ന ലൈറ്റുമുണ്ടോ എന്നു നോക്കുക. അവസാനം പരീക്ഷിച്ചത് എന്നാണെന്നു ചോദിക്കുക.
- ഓരോ മുകൾനിലയിലും സുരക്ഷിത ഇടമുണ്ടോ എന്നു നോക്കുക: വീൽചെയറിലുള്ളയാൾക്ക് കാത്തിരിക്കാനും സഹായം വിളിക്കാനും കോണിക്കരികിൽ സംരക്ഷണമുള്ള സ്ഥലം.
- പദ്ധതി കാണിക്കാൻ പറയുക. ആരു സഹായിക്കുമെന്നും വീൽചെയറിലുള്ളയാളെ മുകളിൽനിന്ന് എങ്ങനെ ഇറക്കുമെന്നും അതിലുണ്ടാകണം.
- സ്വയം അലാറം അടിപ്പിക്കുകയോ അലാറമുള്ള വാതിൽ തുറക്കുകയോ അരുത്.

## പതിവു തെറ്റുകൾ
- വാതിൽക്കൽ പരിശോധന നിർത്തുന്നത്. പടികൾ പലപ്പോഴും തൊട്ടുപുറത്താണ്.
- താക്കോൽ ഓഫീസിൽ സൂക്ഷിക്കുന്ന വാതിൽ കണക്കാക്കുന്നത്.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- രക്ഷാവാതിലുകളുടെ പൂട്ടും മുന്നിലെ സാധനങ്ങളും മാറ്റുക. പൂട്ടിക്കണ്ടാൽ ഇന്നുതന്നെ ചുമതലയുള്ളയാളെ അറിയിക്കുക.
- ഇരുട്ടിൽ തിളങ്ങുന്ന അമ്പടയാളങ്ങൾ ഒട്ടിക്കുക.
- ഓരോ നിലയ്ക്കും സഹായികളെ നിശ്ചയിക്കുക. പരിശീലനത്തിൽ ഭിന്നശേഷിക്കാരെയും ഉൾപ്പെടുത്തുക.`,
  },
};
