import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const howToAudit: Article = {
  id: ARTICLE_IDS.howToAudit,
  category: 'basics',
  updatedAt: '2027-01-06T00:00:00.000Z',
  title: {en: 'How to carry out an audit', hi: 'ऑडिट कैसे करें', ml: 'ഓഡിറ്റ് എങ്ങനെ നടത്താം'},
  body: {
    en: `An audit follows the journey of a visitor: arrive, get in, reach the service, use the toilet and leave safely. Go as a pair if you can, and invite a disabled person to lead.

## What to carry
- A charged phone. The survey works without a signal.
- A 5 m steel tape and a short ruler.
- A straight board and a spirit level, for slopes.

## Before you start
- Ask the person in charge for permission, and explain what you will measure and photograph.
- Go during normal opening hours.

## As you go
- Record what you find today, not what is promised.
- Where there are several entrances, toilets, floors or lifts, add each one and give it a name. A bad one counts as much as a good one.
- Measure before you answer. Choose the unit of your tape beside the field, and the measurement selects the answer.
- If neither Yes nor Partial describes it, choose No.
- Not applicable means that nobody needs the thing here. If it is needed and missing, choose No.
- If you cannot check something, leave it unanswered and come back. The draft is saved.

## Respect people
- Photograph things, not people. Wait until faces, number plates and papers are out of view.
- Make sure a toilet is empty before you enter.
- Never touch a wheelchair or cane without asking.`,
    hi: `ऑडिट किसी आने वाले के सफ़र के साथ चलता है: पहुँचना, अंदर जाना, सेवा लेना, शौचालय इस्तेमाल करना और सुरक्षित निकलना। हो सके तो दो लोग जाएँ और किसी दिव्यांग साथी को अगुवाई के लिए बुलाएँ।

## क्या साथ रखें
- चार्ज किया हुआ फ़ोन। सर्वे बिना नेटवर्क के चलता है।
- 5 मीटर का स्टील फ़ीता और छोटा स्केल।
- ढलान के लिए सीधा पटरा और स्पिरिट लेवल।

## शुरू करने से पहले
- प्रभारी से अनुमति लें और बताएँ कि आप क्या नापेंगे और किसकी फ़ोटो लेंगे।
- सामान्य कामकाज के समय जाएँ।

## जाँचते समय
- जो आज दिखे वही लिखें, वादे नहीं।
- कई प्रवेश द्वार, शौचालय, मंज़िलें या लिफ़्ट हों तो हर एक को जोड़ें और नाम दें। खराब वाला भी उतना ही गिना जाता है जितना अच्छा।
- उत्तर देने से पहले नापें। खाने के पास अपने फ़ीते की इकाई चुनें; नाप से उत्तर अपने आप चुना जाएगा।
- “हाँ” और “आंशिक” में से कोई न बैठे तो “नहीं” चुनें।
- “लागू नहीं” का मतलब है कि यहाँ उस चीज़ की किसी को ज़रूरत नहीं। ज़रूरत है और चीज़ नहीं है तो “नहीं” चुनें।
- कुछ जाँच न पाएँ तो उत्तर खाली छोड़ें और बाद में लौटें। ड्राफ़्ट सहेजा रहता है।

## लोगों का सम्मान करें
- फ़ोटो चीज़ों की लें, लोगों की नहीं। चेहरे, नंबर प्लेट और कागज़ात हटने तक रुकें।
- शौचालय में जाने से पहले देख लें कि वह खाली है।
- बिना पूछे किसी की व्हीलचेयर या छड़ी न छुएँ।`,
    ml: `ഒരു സന്ദർശകന്റെ യാത്രയാണ് ഓഡിറ്റ് പിന്തുടരുന്നത്: എത്തുക, അകത്തു കടക്കുക, സേവനം നേടുക, ശുചിമുറി ഉപയോഗിക്കുക, സുരക്ഷിതമായി മടങ്ങുക. കഴിയുമെങ്കിൽ രണ്ടുപേർ പോകുക. നയിക്കാൻ ഭിന്നശേഷിയുള്ള ഒരാളെ ക്ഷണിക്കുക.

## കരുതേണ്ടവ
- ചാർജുള്ള ഫോൺ. റേഞ്ച് ഇല്ലെങ്കിലും സർവേ ചെയ്യാം.
- 5 മീറ്റർ സ്റ്റീൽ ടേപ്പും ചെറിയ സ്കെയിലും.
- ചരിവ് അളക്കാൻ വളവില്ലാത്ത പലകയും സ്പിരിറ്റ് ലെവലും.

## തുടങ്ങുംമുമ്പ്
- ചുമതലയുള്ളയാളോട് അനുവാദം വാങ്ങുക. എന്തൊക്കെ അളക്കുമെന്നും ഫോട്ടോ എടുക്കുമെന്നും പറയുക.
- സാധാരണ പ്രവൃത്തിസമയത്ത് പോകുക.

## പരിശോധിക്കുമ്പോൾ
- ഇന്നു കാണുന്നത് രേഖപ്പെടുത്തുക, വാഗ്ദാനങ്ങളല്ല.
- പല കവാടങ്ങളോ ശുചിമുറികളോ നിലകളോ ലിഫ്റ്റുകളോ ഉണ്ടെങ്കിൽ ഓരോന്നും ചേർത്ത് പേരിടുക. മോശമായതും നല്ലതുപോലെതന്നെ കണക്കിൽ വരും.
- അളന്നശേഷം ഉത്തരം നൽകുക. കളത്തിനരികിൽ നിങ്ങളുടെ ടേപ്പിന്റെ യൂണിറ്റ് തിരഞ്ഞെടുക്കുക; അളവുതന്നെ ഉത്തരം തിരഞ്ഞെടുക്കും.
- “ഉണ്ട്”, “ഭാഗികം” എന്നിവ രണ്ടും ചേരുന്നില്ലെങ്കിൽ “ഇല്ല” തിരഞ്ഞെടുക്കുക.
- ഇവിടെ ആർക്കും അത് ആവശ്യമില്ല എന്നാണ് “ബാധകമല്ല” എന്നതിന്റെ അർഥം. ആവശ്യമുണ്ടായിട്ടും ഇല്ലെങ്കിൽ “ഇല്ല” തിരഞ്ഞെടുക്കുക.
- പരിശോധിക്കാനായില്ലെങ്കിൽ ഉത്തരം നൽകാതെ വിട്ട് പിന്നീട് വരുക. കരട് സൂക്ഷിച്ചിട്ടുണ്ടാകും.

## ആളുകളെ മാനിക്കുക
- വസ്തുക്കളുടെ ഫോട്ടോ എടുക്കുക, ആളുകളുടേതല്ല. മുഖങ്ങളും നമ്പർ പ്ലേറ്റുകളും രേഖകളും പതിയാതെ നോക്കുക.
- ശുചിമുറിയിൽ ആളില്ലെന്ന് ഉറപ്പാക്കിയശേഷം കയറുക.
- ചോദിക്കാതെ ആരുടെയും വീൽചെയറിലോ വടിയിലോ തൊടരുത്.`,
  },
};
