import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const transportHub: Article = {
  id: ARTICLE_IDS.transportHub,
  category: 'transport_hub',
  updatedAt: '2027-01-06T00:00:00.000Z',
  title: {en: 'Stations and bus stands', hi: 'स्टेशन और बस अड्डे', ml: 'സ്റ്റേഷനുകളും ബസ് സ്റ്റാൻഡുകളും'},
  body: {
    en: `A journey works only if every link does: reaching the platform, knowing which service is leaving, and getting on board. An unmarked platform edge can cost a blind passenger their life.

## How to check
- Ask the station manager first, since photography may need permission. Never step onto tracks or into bus lanes.
- Add each platform or bay, and try to reach it without steps. An escalator does not count.
- On each, look for a band of dotted tiles about 600 mm wide along the whole edge. Measure a matching tile far from the edge, then count the rows.
- Ask staff how a passenger boards in a wheelchair, and ask to see the ramp or lift.
- Wait for a departure. You should both hear and read where it goes and where to board.

## Common mistakes
- Checking only the platform beside the entrance.
- Taking a painted line for a tactile warning.
- Counting porters who lift a passenger as a way to board.

## Low-cost fixes
- Keep stalls and luggage off the tactile tiles.
- Write delays and platform changes on a whiteboard.
- Display a help number that takes text messages as well as calls.`,
    hi: `यात्रा तभी होती है जब हर कड़ी ठीक हो: प्लेटफ़ॉर्म तक पहुँचना, यह जानना कि कौन-सी गाड़ी जा रही है, और उसमें चढ़ना। बिना चेतावनी का किनारा दृष्टिबाधित यात्री की जान ले सकता है।

## कैसे जाँचें
- पहले स्टेशन प्रबंधक से पूछें, क्योंकि फ़ोटो के लिए अनुमति लग सकती है। पटरी या बस की लेन में कभी न उतरें।
- हर प्लेटफ़ॉर्म या बस की जगह जोड़ें और वहाँ बिना सीढ़ी पहुँचने की कोशिश करें। एस्केलेटर न गिनें।
- हर एक पर पूरे किनारे के साथ बिंदुओं वाली टाइलों की लगभग 600 मिमी चौड़ी पट्टी देखें। किनारे से दूर वैसी ही टाइल नापें, फिर कतारें गिनें।
- पूछें कि व्हीलचेयर वाला यात्री कैसे चढ़ता है, और रैंप या लिफ़्ट दिखाने को कहें।
- किसी गाड़ी के छूटने तक रुकें। वह कहाँ जाएगी और कहाँ से मिलेगी, यह सुनाई भी दे और पढ़ने को भी मिले।

## आम गलतियाँ
- केवल प्रवेश के पास वाला प्लेटफ़ॉर्म जाँचना।
- रँगी हुई लकीर को उभरी चेतावनी मानना।
- कुलियों के उठाकर चढ़ाने को चढ़ने का तरीका मानना।

## सस्ते सुधार
- उभरी टाइलों पर दुकानें और सामान न रहने दें।
- देरी और प्लेटफ़ॉर्म का बदलाव व्हाइटबोर्ड पर लिखें।
- मदद का ऐसा नंबर लगाएँ जिस पर कॉल के साथ संदेश भी भेज सकें।`,
    ml: `എല്ലാ കണ്ണികളും ശരിയായാലേ യാത്ര നടക്കൂ: പ്ലാറ്റ്ഫോമിലെത്തണം, ഏതു വണ്ടിയാണ് പോകുന്നതെന്ന് അറിയണം, അതിൽ കയറണം. മുന്നറിയിപ്പില്ലാത്ത പ്ലാറ്റ്ഫോം വക്ക് കാഴ്ചയില്ലാത്തയാളുടെ ജീവനെടുക്കാം.

## എങ്ങനെ പരിശോധിക്കാം
- ആദ്യം സ്റ്റേഷൻ മാനേജരോടു ചോദിക്കുക; ഫോട്ടോയ്ക്ക് അനുവാദം വേണ്ടിവരാം. പാളത്തിലോ ബസ് പോകുന്ന വഴിയിലോ ഇറങ്ങരുത്.
- ഓരോ പ്ലാറ്റ്ഫോമും ബസ് ബേയും ചേർത്ത് പടിയില്ലാതെ അവിടെ എത്താൻ ശ്രമിക്കുക. എസ്കലേറ്റർ കണക്കാക്കരുത്.
- ഓരോന്നിലും വക്കിലുടനീളം ഏകദേശം 600 മി.മീ. വീതിയിൽ കുത്തുകളുള്ള ടൈലുകളുണ്ടോ എന്നു നോക്കുക. വക്കിൽനിന്ന് അകലെയുള്ള അതേതരം ടൈൽ അളന്നശേഷം നിരകൾ എണ്ണുക.
- വീൽചെയറിലുള്ളയാൾ എങ്ങനെ കയറുമെന്നു ചോദിക്കുക. റാമ്പോ ലിഫ്റ്റോ കാണിക്കാൻ പറയുക.
- ഒരു വണ്ടി പുറപ്പെടുംവരെ കാക്കുക. എങ്ങോട്ടെന്നും എവിടെനിന്നെന്നും കേൾക്കാനും വായിക്കാനും കഴിയണം.

## പതിവു തെറ്റുകൾ
- കവാടത്തിനടുത്ത പ്ലാറ്റ്ഫോം മാത്രം പരിശോധിക്കുന്നത്.
- പെയിന്റടിച്ച വര തൊട്ടറിയാവുന്ന മുന്നറിയിപ്പായി കരുതുന്നത്.
- പോർട്ടർമാർ എടുത്തുകയറ്റുന്നത് കയറാനുള്ള മാർഗമായി കണക്കാക്കുന്നത്.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- ടാക്റ്റൈൽ ടൈലുകളിൽ കടകളും ലഗേജും അനുവദിക്കരുത്.
- വൈകലും പ്ലാറ്റ്ഫോം മാറ്റവും വൈറ്റ്ബോർഡിൽ എഴുതുക.
- വിളിക്കാനും സന്ദേശം അയയ്ക്കാനും കഴിയുന്ന സഹായ നമ്പർ പ്രദർശിപ്പിക്കുക.`,
  },
};
