import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const restrooms: Article = {
  id: ARTICLE_IDS.restrooms,
  category: 'restrooms',
  updatedAt: '2027-01-06T00:00:00.000Z',
  title: {en: 'Accessible toilets', hi: 'सुगम्य शौचालय', ml: 'ഭിന്നശേഷി സൗഹൃദ ശുചിമുറികൾ'},
  body: {
    en: `Without a toilet they can use, people cut a visit short, go without water or stay at home. A wheelchair symbol on the door proves little, so go in and measure.

## How to check
- Add every accessible toilet, the locked ones too. Each should be step-free, unlocked, working and open to any gender, so that a helper can come too.
- Measure from the face of the open door to the frame. Look for 900 mm.
- Measure the free floor both ways, outside the swing of the door. Turning takes a circle of 1500 mm.
- Measure the clear floor on one side of the seat. Sliding across from a wheelchair takes 900 mm.
- Measure from the floor to the top of the seat (450 to 500 mm) and of the grab bars (750 to 850 mm).
- Measure the basin: its rim no higher than 850 mm, with 700 mm clear underneath.
- Pull each bar firmly, without hanging on it. Try the tap with a closed fist. Test the alarm with staff.

## Common mistakes
- Measuring wall to wall, over the toilet and basin.
- Taking a towel rail or water pipe for a grab bar.
- Choosing Not applicable when there are only ordinary toilets, or none at all. Both are a No.

## Low-cost fixes
- Take out the brooms and boxes, and leave the door unlocked.
- Rehang the door to open outward, so that a fallen person cannot block it.
- Fit a lever tap, and untie the alarm cord.`,
    hi: `इस्तेमाल लायक शौचालय न हो तो लोग काम अधूरा छोड़कर लौटते हैं, पानी नहीं पीते या घर पर ही रहते हैं। दरवाज़े पर व्हीलचेयर का चिह्न काफ़ी नहीं, इसलिए अंदर जाकर नापें।

## कैसे जाँचें
- हर सुगम्य शौचालय जोड़ें, ताले वाले भी। हर एक बिना सीढ़ी का, खुला, चालू और हर लिंग के लिए हो, ताकि सहायक भी साथ जा सके।
- खुले पल्ले की सतह से चौखट तक नापें। 900 मिमी होना चाहिए।
- दरवाज़ा खुलने की जगह छोड़कर खाली फ़र्श दोनों दिशाओं में नापें। घूमने के लिए 1500 मिमी का घेरा चाहिए।
- सीट की एक ओर का खाली फ़र्श नापें। व्हीलचेयर से सरककर बैठने के लिए 900 मिमी चाहिए।
- फ़र्श से सीट के ऊपर तक (450 से 500 मिमी) और छड़ों के ऊपर तक (750 से 850 मिमी) नापें।
- बेसिन नापें: किनारा 850 मिमी से ऊँचा न हो और नीचे 700 मिमी खाली हो।
- हर छड़ ज़ोर से खींचें, पर उस पर लटकें नहीं। नल बंद मुट्ठी से चलाएँ। अलार्म कर्मचारियों के साथ जाँचें।

## आम गलतियाँ
- कमोड और बेसिन के ऊपर से दीवार से दीवार तक नापना।
- तौलिये की छड़ या पानी के पाइप को ग्रैब बार मानना।
- केवल साधारण शौचालय होने पर, या कोई भी न होने पर, “लागू नहीं” चुनना। दोनों का उत्तर “नहीं” है।

## सस्ते सुधार
- झाड़ू और डिब्बे बाहर निकालें और ताला न लगाएँ।
- दरवाज़ा बाहर खुलने वाला करें, ताकि किसी के गिरने पर भी खुल सके।
- लीवर वाला नल लगाएँ और अलार्म की बँधी डोरी खोल दें।`,
    ml: `ഉപയോഗിക്കാവുന്ന ശുചിമുറിയില്ലെങ്കിൽ ആളുകൾ നേരത്തേ മടങ്ങും, വെള്ളം കുടിക്കാതിരിക്കും, അല്ലെങ്കിൽ വീട്ടിലിരിക്കും. വാതിലിലെ വീൽചെയർ ചിഹ്നം തെളിവല്ല; അകത്തു കയറി അളക്കുക.

## എങ്ങനെ പരിശോധിക്കാം
- പൂട്ടിയവ ഉൾപ്പെടെ എല്ലാ ഭിന്നശേഷി സൗഹൃദ ശുചിമുറിയും ചേർക്കുക. ഓരോന്നും പടിയില്ലാത്തതും തുറന്നതും പ്രവർത്തിക്കുന്നതും, സഹായിക്കും കയറാനാകുംവിധം ലിംഗഭേദമില്ലാത്തതുമാകണം.
- തുറന്ന പാളിയിൽനിന്ന് കട്ടിള വരെ അളക്കുക. 900 മി.മീ. വേണം.
- വാതിൽ തുറക്കുന്ന ഭാഗം ഒഴിച്ച്, ഒഴിഞ്ഞ തറ നെടുകെയും കുറുകെയും അളക്കുക. തിരിയാൻ 1500 മി.മീ. വട്ടം വേണം.
- സീറ്റിന്റെ ഒരു വശത്തെ ഒഴിഞ്ഞ തറ അളക്കുക. വീൽചെയറിൽനിന്ന് നിരങ്ങിയിരിക്കാൻ 900 മി.മീ. വേണം.
- തറയിൽനിന്ന് സീറ്റിന്റെയും (450 മുതൽ 500 മി.മീ. വരെ) കമ്പികളുടെയും (750 മുതൽ 850 മി.മീ. വരെ) മുകൾഭാഗത്തേക്ക് അളക്കുക.
- ബേസിൻ അളക്കുക: വക്കിന്റെ ഉയരം 850 മി.മീ. കവിയരുത്; അടിയിൽ 700 മി.മീ. ഒഴിവ് വേണം.
- ഓരോ കമ്പിയും ബലമായി വലിക്കുക; തൂങ്ങരുത്. മുഷ്ടി ചുരുട്ടി ടാപ്പ് തുറക്കുക. ജീവനക്കാരോടൊപ്പം അലാറം പരീക്ഷിക്കുക.

## പതിവു തെറ്റുകൾ
- ക്ലോസറ്റിനും ബേസിനും മുകളിലൂടെ ഭിത്തി മുതൽ ഭിത്തി വരെ അളക്കുന്നത്.
- ടവൽ കമ്പിയോ വെള്ളക്കുഴലോ ഗ്രാബ് ബാറായി കരുതുന്നത്.
- സാധാരണ ശുചിമുറികൾ മാത്രമുള്ളപ്പോഴോ ഒന്നുമില്ലാത്തപ്പോഴോ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുന്നത്. രണ്ടിനും ഉത്തരം “ഇല്ല” ആണ്.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- ചൂലും പെട്ടികളും മാറ്റുക. വാതിൽ പൂട്ടരുത്.
- ഒരാൾ അകത്തു വീണാലും തുറക്കാനാകുംവിധം വാതിൽ പുറത്തേക്കാക്കുക.
- ലിവർ ടാപ്പ് വയ്ക്കുക. കെട്ടിവച്ച അലാറം ചരട് അഴിച്ചിടുക.`,
  },
};
