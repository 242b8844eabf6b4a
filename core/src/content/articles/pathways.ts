import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const pathways: Article = {
  id: ARTICLE_IDS.pathways,
  category: 'pathways',
  updatedAt: '2027-01-06T00:00:00.000Z',
  title: {en: 'Paths and tactile paving', hi: 'रास्ते और उभरी टाइलें', ml: 'നടപ്പാതകളും ടാക്റ്റൈൽ ടൈലുകളും'},
  body: {
    en: `A path is only as good as its worst point. One kerb stops a wheelchair, and one open drain can injure a person who cannot see it.

## How to check
- Walk from the main gate to the entrance. Note every step, hole and patch of gravel or moss.
- Add each other path that visitors need, such as between blocks. Measure the steepest slope on each: look for 1:12 or gentler.
- Measure the narrowest gap, past poles and parked vehicles. Look for 1200 mm.
- Lay a ruler across drain covers. Slots should be 12 mm or less and run across the path.
- Follow the tactile tiles from end to end. Raised lines mean “go this way”. Dots mean “stop and check”, at a turn, step or crossing.
- Look for a seat every 30 m, and ask for the lamps to be switched on.

## Common mistakes
- Accepting tactile tiles laid as decoration, or leading into a pole or wall.
- Measuring the paving instead of the space that is free to use.
- Checking only in dry weather. Ask where water collects in the monsoon.

## Low-cost fixes
- Mark a parking area for scooters away from the path.
- Turn gratings so that their slots run across.
- Scrub off moss, trim low branches and move mats off the tactile tiles.`,
    hi: `रास्ता उतना ही अच्छा है जितना उसका सबसे खराब हिस्सा। एक ऊँचा किनारा व्हीलचेयर रोक देता है, और एक खुली नाली उस व्यक्ति को घायल कर सकती है जो उसे देख नहीं सकता।

## कैसे जाँचें
- मुख्य गेट से प्रवेश द्वार तक चलें। हर सीढ़ी, गड्ढे, बजरी और काई पर ध्यान दें।
- आने वालों के काम का हर दूसरा रास्ता जोड़ें, जैसे इमारतों के बीच का। हर एक की सबसे तेज़ ढलान नापें: 1:12 या उससे हल्की होनी चाहिए।
- खंभे और खड़ी गाड़ियाँ छोड़कर सबसे सँकरी जगह नापें। 1200 मिमी होनी चाहिए।
- नाली की जाली पर स्केल रखें। दरारें 12 मिमी या कम हों और रास्ते के आड़े हों।
- उभरी टाइलों पर शुरू से अंत तक चलें। लकीरों का मतलब है “इधर चलें”। मोड़, सीढ़ी या क्रॉसिंग पर बिंदुओं का मतलब है “रुकें और जाँचें”।
- हर 30 मीटर पर सीट देखें और बत्तियाँ जलवाकर देखें।

## आम गलतियाँ
- सजावट के लिए लगी, या खंभे या दीवार तक ले जाने वाली टाइलों को सही मानना।
- खाली जगह के बजाय पूरे पक्के हिस्से को नापना।
- केवल सूखे मौसम का हाल देखना। पूछें कि बरसात में पानी कहाँ भरता है।

## सस्ते सुधार
- स्कूटरों के लिए रास्ते से दूर जगह चिह्नित करें।
- जालियाँ घुमाकर दरारें आड़ी कर दें।
- काई साफ़ करें, नीची डालियाँ छाँटें और उभरी टाइलों से चटाइयाँ हटाएँ।`,
    ml: `ഏറ്റവും മോശം ഭാഗമാണ് ഒരു വഴിയുടെ നിലവാരം തീരുമാനിക്കുന്നത്. ഒരു തിട്ട വീൽചെയറിനെ തടയും. ഒരു തുറന്ന ഓട അതു കാണാനാവാത്തയാളെ പരിക്കേൽപ്പിക്കാം.

## എങ്ങനെ പരിശോധിക്കാം
- പ്രധാന ഗേറ്റ് മുതൽ കവാടം വരെ നടക്കുക. ഓരോ പടിയും കുഴിയും ചരലും പായലും ശ്രദ്ധിക്കുക.
- കെട്ടിടങ്ങൾക്കിടയിലേതുപോലെ, സന്ദർശകർക്കു വേണ്ട മറ്റോരോ വഴിയും ചേർക്കുക. ഓരോന്നിലെയും ഏറ്റവും കൂടിയ ചരിവ് അളക്കുക: 1:12 കവിയരുത്.
- തൂണുകളും നിർത്തിയിട്ട വണ്ടികളും ഒഴിച്ച് ഏറ്റവും ഇടുങ്ങിയ ഭാഗം അളക്കുക. 1200 മി.മീ. വേണം.
- ഓടയുടെ മൂടിയിൽ സ്കെയിൽ വയ്ക്കുക. വിടവുകൾ 12 മി.മീ. കവിയരുത്; വഴിക്കു കുറുകെയാകണം.
- ടാക്റ്റൈൽ ടൈലുകളിലൂടെ അറ്റം വരെ നടക്കുക. വരകളുടെ അർഥം “ഈ വഴി പോകുക”. തിരിവിലും പടിയിലും ക്രോസിങ്ങിലുമുള്ള കുത്തുകളുടെ അർഥം “നിന്നു ശ്രദ്ധിക്കുക”.
- ഓരോ 30 മീറ്ററിലും ഇരിപ്പിടമുണ്ടോ എന്നു നോക്കുക. വിളക്കുകൾ തെളിയിക്കാൻ പറയുക.

## പതിവു തെറ്റുകൾ
- അലങ്കാരത്തിന് പാകിയതോ തൂണിലേക്കോ ഭിത്തിയിലേക്കോ നയിക്കുന്നതോ ആയ ടൈലുകൾ അംഗീകരിക്കുന്നത്.
- ഒഴിഞ്ഞ സ്ഥലത്തിനു പകരം പാകിയ ഭാഗം മുഴുവൻ അളക്കുന്നത്.
- വേനലിലെ സ്ഥിതി മാത്രം നോക്കുന്നത്. മഴക്കാലത്ത് എവിടെ വെള്ളം കെട്ടുമെന്നു ചോദിക്കുക.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- സ്കൂട്ടറുകൾക്ക് വഴിയിൽനിന്നു മാറി സ്ഥലം അടയാളപ്പെടുത്തുക.
- വിടവുകൾ കുറുകെ വരുംവിധം ഗ്രില്ലുകൾ തിരിച്ചിടുക.
- പായൽ കളയുക, താഴ്ന്ന കൊമ്പുകൾ വെട്ടുക, ടാക്റ്റൈൽ ടൈലുകളിലെ ചവിട്ടികൾ മാറ്റുക.`,
  },
};
