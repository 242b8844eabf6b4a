import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const restrooms: Article = {
  id: ARTICLE_IDS.restrooms,
  category: 'restrooms',
  updatedAt: '2027-01-01T00:00:00.000Z',
  title: {en: 'Accessible toilets', hi: 'सुगम्य शौचालय', ml: 'ഭിന്നശേഷി സൗഹൃദ ശുചിമുറികൾ'},
  body: {
    en: `Without a toilet they can use, people cut a visit short, go without water or stay at home. A wheelchair symbol on the door proves little, so go in and measure.

## How to check
- Find the accessible toilet nearest the entrance. It should be unlocked and open to any gender, so that a helper can come too.
- Measure from the face of the open door to the frame. Look for 900 mm.
- Measure the free floor both ways, outside the swing of the door. Turning takes a circle of 1500 mm.
- Measure from the floor to the top of the seat (450 to 500 mm) and of the grab bars (750 to 850 mm).
- Pull each bar firmly, without hanging on it. Try the tap with a closed fist. Test the alarm with staff.

## Common mistakes
- Measuring wall to wall, over the toilet and basin.
- Taking a towel rail or water pipe for a grab bar.
- Choosing Not applicable when there are only ordinary toilets. That is a No.

## Low-cost fixes
- Take out the brooms and boxes, and leave the door unlocked.
- Rehang the door to open outward, so that a fallen person cannot block it.
- Fit a lever tap, and untie the alarm cord.`,
    hi: `इस्तेमाल लायक शौचालय न हो तो लोग काम अधूरा छोड़कर लौटते हैं, पानी नहीं पीते या घर पर ही रहते हैं। दरवाज़े पर व्हीलचेयर का चिह्न काफ़ी नहीं, इसलिए अंदर जाकर नापें।

## कैसे जाँचें
- प्रवेश के सबसे पास का सुगम्य शौचालय खोजें। वह खुला हो और हर लिंग के लिए हो, ताकि सहायक भी साथ आ सके।
- खुले पल्ले की सतह से चौखट तक नापें। 900 मिमी होना चाहिए।
- दरवाज़ा खुलने की जगह छोड़कर खाली फ़र्श दोनों दिशाओं में नापें। घूमने के लिए 1500 मिमी का घेरा चाहिए।
- फ़र्श से सीट के ऊपर तक (450 से 500 मिमी) और छड़ों के ऊपर तक (750 से 850 मिमी) नापें।
- हर छड़ ज़ोर से खींचें, पर उस पर लटकें नहीं। नल बंद मुट्ठी से चलाएँ। अलार्म कर्मचारियों के साथ जाँचें।

## आम गलतियाँ
- कमोड और बेसिन के ऊपर से दीवार से दीवार तक नापना।
- तौलिये की छड़ या पानी के पाइप को ग्रैब बार मानना।
- केवल सामान्य शौचालय होने पर “लागू नहीं” चुनना। इसका उत्तर “नहीं” है।

## सस्ते सुधार
- झाड़ू और डिब्बे बाहर निकालें और ताला न लगाएँ।
- दरवाज़ा बाहर खुलने वाला करें, ताकि किसी के गिरने पर भी खुल सके।
- लीवर वाला नल लगाएँ और अलार्म की बँधी डोरी खोल दें।`,
    ml: `ഉപയോഗിക്കാവുന്ന ശുചിമുറിയില്ലെങ്കിൽ ആളുകൾ നേരത്തേ മടങ്ങും, വെള്ളം കുടിക്കാതിരിക്കും, അല്ലെങ്കിൽ വീട്ടിലിരിക്കും. വാതിലിലെ വീൽചെയർ ചിഹ്നം തെളിവല്ല; അകത്തു കയറി അളക്കുക.

## എങ്ങനെ പരിശോധിക്കാം
- കവാടത്തിന് ഏറ്റവും അടുത്തുള്ളത് കണ്ടെത്തുക. പൂട്ടിയിരിക്കരുത്. സഹായിക്കും ഒപ്പം കയറാനാകുംവിധം ലിംഗഭേദമില്ലാത്തതാകണം.
- തുറന്ന പാളിയിൽനിന്ന് കട്ടിള വരെ അളക്കുക. 900 മി.മീ. വേണം.
- വാതിൽ തുറക്കുന്ന ഭാഗം ഒഴിച്ച്, ഒഴിഞ്ഞ തറ നെടുകെയും കുറുകെയും അളക്കുക. തിരിയാൻ 1500 മി.മീ. വട്ടം വേണം.
- തറയിൽനിന്ന് സീറ്റിന്റെയും (450 മുതൽ 500 മി.മീ. വരെ) കമ്പികളുടെയും (750 മുതൽ 850 മി.മീ. വരെ) മുകൾഭാഗത്തേക്ക് അളക്കുക.
- ഓരോ കമ്പിയും ബലമായി വലിക്കുക; തൂങ്ങരുത്. മുഷ്ടി ചുരുട്ടി ടാപ്പ് തുറക്കുക. ജീവനക്കാരോടൊപ്പം അലാറം പരീക്ഷിക്കുക.

## പതിവു തെറ്റുകൾ
- ക്ലോസറ്റിനും ബേസിനും മുകളിലൂടെ ഭിത്തി മുതൽ ഭിത്തി വരെ അളക്കുന്നത്.
- ടവൽ കമ്പിയോ വെള്ളക്കുഴലോ ഗ്രാബ് ബാറായി കരുതുന്നത്.
- സാധാരണ ശുചിമുറി മാത്രമുള്ളപ്പോൾ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുന്നത്. ഉത്തരം “ഇല്ല” എന്നാണ്.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- ചൂലും പെട്ടികളും മാറ്റുക. വാതിൽ പൂട്ടരുത്.
- ഒരാൾ അകത്തു വീണാലും തുറക്കാനാകുംവിധം വാതിൽ പുറത്തേക്കാക്കുക.
- ലിവർ ടാപ്പ് വയ്ക്കുക. കെട്ടിവച്ച അലാറം ചരട് അഴിച്ചിടുക.`,
  },
};
