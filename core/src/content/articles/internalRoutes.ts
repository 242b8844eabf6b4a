import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const internalRoutes: Article = {
  id: ARTICLE_IDS.internalRoutes,
  category: 'internal_routes',
  updatedAt: '2027-01-06T00:00:00.000Z',
  title: {
    en: 'Corridors, inside doors and stairs',
    hi: 'गलियारे, अंदर के दरवाज़े और सीढ़ियाँ',
    ml: 'ഇടനാഴികൾ, അകത്തെ വാതിലുകൾ, കോണിപ്പടികൾ',
  },
  body: {
    en: `Getting through the front door is of little use if the room a visitor needs is behind a sill or a row of cupboards. Stairs matter too: many people who use a stick or have low vision climb them every day.

## How to check
- Add each floor that visitors use. On each, walk from the door or lift to the public rooms, following any tactile route.
- Measure the narrowest part of the corridor (look for 1200 mm) and the narrowest door (900 mm).
- Stand a ruler against each sill. Up to 13 mm is fine.
- Check indoor ramps like any other: 1:12 or gentler, with a rail on both sides.
- Look for anything hanging lower than 2200 mm, or jutting more than 100 mm from a wall. A cane finds things at floor level, but misses an open window or the underside of a staircase.
- On the stairs, check for a firm rail on both sides, 760 to 900 mm high, a clear strip on every step edge, and dotted tiles at the top and bottom.

## Common mistakes
- Measuring wall to wall when benches, and the knees of people on them, take up the space.
- Counting a wide wall top as a handrail. A hand must be able to close around it.

## Low-cost fixes
- Move furniture to one side of the corridor.
- Paint the step edges in a contrasting colour.
- Put a heavy planter under anything at head height.`,
    hi: `ज़रूरत का कमरा दहलीज़ या अलमारियों की कतार के पीछे हो तो मुख्य द्वार पार करने का खास फ़ायदा नहीं। सीढ़ियाँ भी अहम हैं: छड़ी से चलने वाले और कम देखने वाले बहुत से लोग रोज़ उन पर चढ़ते हैं।

## कैसे जाँचें
- आने वालों के काम की हर मंज़िल जोड़ें। हर एक पर दरवाज़े या लिफ़्ट से सार्वजनिक कमरों तक चलें; उभरी पट्टी हो तो उसी पर।
- गलियारे का सबसे सँकरा हिस्सा (1200 मिमी चाहिए) और सबसे सँकरा दरवाज़ा (900 मिमी) नापें।
- हर दहलीज़ से स्केल सटाएँ। 13 मिमी तक ठीक है।
- अंदर के रैंप भी बाकी की तरह जाँचें: ढलान 1:12 या उससे हल्की, और दोनों ओर रेलिंग।
- 2200 मिमी से नीचे लटकी या दीवार से 100 मिमी से ज़्यादा निकली चीज़ें देखें। छड़ी फ़र्श की चीज़ें पहचान लेती है, पर खुली खिड़की या ज़ीने का निचला हिस्सा नहीं।
- सीढ़ियों पर देखें: दोनों ओर 760 से 900 मिमी ऊँची मज़बूत रेलिंग, हर पायदान के किनारे साफ़ पट्टी, और ऊपर-नीचे बिंदुओं वाली टाइलें।

## आम गलतियाँ
- दीवार से दीवार तक नापना, जबकि बेंच और बैठे लोगों के घुटने जगह घेरते हैं।
- चौड़ी मुँडेर को रेलिंग मानना। रेलिंग मुट्ठी में आनी चाहिए।

## सस्ते सुधार
- फ़र्नीचर गलियारे की एक ही ओर रखें।
- पायदानों के किनारे अलग दिखने वाले रंग से रँगें।
- सिर की ऊँचाई वाली चीज़ों के नीचे भारी गमला रखें।`,
    ml: `പോകേണ്ട മുറി ഒരു വാതിൽപ്പടിക്കോ അലമാരകൾക്കോ അപ്പുറത്താണെങ്കിൽ മുൻവാതിൽ കടന്നിട്ടു കാര്യമില്ല. കോണിപ്പടികളും പ്രധാനമാണ്: വടി ഉപയോഗിക്കുന്നവരും കാഴ്ച കുറഞ്ഞവരും ദിവസവും അവ കയറുന്നുണ്ട്.

## എങ്ങനെ പരിശോധിക്കാം
- സന്ദർശകർ ഉപയോഗിക്കുന്ന ഓരോ നിലയും ചേർക്കുക. ഓരോന്നിലും വാതിലിൽനിന്നോ ലിഫ്റ്റിൽനിന്നോ പൊതുമുറികളിലേക്ക് നടക്കുക; ടാക്റ്റൈൽ പാതയുണ്ടെങ്കിൽ അതിലൂടെ.
- ഇടനാഴിയുടെ ഏറ്റവും ഇടുങ്ങിയ ഭാഗവും (1200 മി.മീ. വേണം) ഏറ്റവും ഇടുങ്ങിയ വാതിലും (900 മി.മീ.) അളക്കുക.
- ഓരോ വാതിൽപ്പടിയോടും ചേർത്ത് സ്കെയിൽ വയ്ക്കുക. 13 മി.മീ. വരെ കുഴപ്പമില്ല.
- അകത്തെ റാമ്പുകളും മറ്റുള്ളവപോലെ പരിശോധിക്കുക: ചരിവ് 1:12 കവിയരുത്; ഇരുവശത്തും കൈവരി വേണം.
- 2200 മി.മീ. ഉയരത്തിനു താഴെ തൂങ്ങുന്നവയും ഭിത്തിയിൽനിന്ന് 100 മി.മീ. കവിഞ്ഞ് തള്ളിനിൽക്കുന്നവയും നോക്കുക. തറയിലുള്ളത് വടികൊണ്ട് അറിയാം; തുറന്ന ജനലോ കോണിയുടെ അടിവശമോ അറിയാനാവില്ല.
- കോണിയിൽ നോക്കേണ്ടത്: ഇരുവശത്തും 760 മുതൽ 900 മി.മീ. വരെ ഉയരത്തിൽ ഉറപ്പുള്ള കൈവരി, ഓരോ പടിയുടെയും വക്കിൽ തെളിഞ്ഞ വര, മുകളിലും താഴെയും കുത്തുകളുള്ള ടൈലുകൾ.

## പതിവു തെറ്റുകൾ
- ബെഞ്ചുകളും ഇരിക്കുന്നവരുടെ കാലുകളും സ്ഥലമെടുക്കുമ്പോൾ ഭിത്തി മുതൽ ഭിത്തി വരെ അളക്കുന്നത്.
- വീതിയുള്ള അരമതിൽ കൈവരിയായി കരുതുന്നത്. കൈവരി കൈപ്പിടിയിൽ ഒതുങ്ങണം.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- ഫർണിച്ചർ ഇടനാഴിയുടെ ഒരു വശത്തേക്കു മാറ്റുക.
- പടികളുടെ വക്കിൽ എടുത്തുകാണുന്ന നിറം അടിക്കുക.
- തല മുട്ടാവുന്നവയുടെ അടിയിൽ ഭാരമുള്ള ചെടിച്ചട്ടി വയ്ക്കുക.`,
  },
};
