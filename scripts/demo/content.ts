import type {ChallengeInput, NewsInput} from '@audit/core';
import type {Person} from './places';

export const NEWS: (NewsInput & {daysAgo: number})[] = [
  {
    daysAgo: 12,
    title: {
      en: 'Sample: what to take on your first audit',
      hi: 'नमूना: पहले ऑडिट पर क्या साथ ले जाएँ',
      ml: 'മാതൃക: ആദ്യ ഓഡിറ്റിന് എന്തൊക്കെ കരുതണം',
    },
    body: {
      en: 'A charged phone and a tape measure are enough. Sign in before you leave, and the rest works with no signal.\n\n- Start at the street, and follow the route a visitor would take.\n- Measure doors while they are open.\n- Keep people out of your photos.',
      hi: 'चार्ज किया हुआ फ़ोन और नापने का फ़ीता काफ़ी है। निकलने से पहले साइन इन कर लें, बाकी सब बिना सिग्नल चलता है।\n\n- सड़क से शुरू करें और उसी रास्ते चलें जिससे कोई आगंतुक आएगा।\n- दरवाज़े खोलकर नापें।\n- फ़ोटो में लोगों को न आने दें।',
      ml: 'ചാർജ് ചെയ്ത ഫോണും അളക്കാനുള്ള ടേപ്പും മതി. പുറപ്പെടും മുൻപ് സൈൻ ഇൻ ചെയ്താൽ ബാക്കിയെല്ലാം സിഗ്നൽ ഇല്ലാതെ നടക്കും.\n\n- റോഡിൽ നിന്ന് തുടങ്ങി സന്ദർശകർ പോകുന്ന വഴിയിലൂടെ നടക്കുക.\n- വാതിലുകൾ തുറന്നുവച്ച് അളക്കുക.\n- ഫോട്ടോകളിൽ ആളുകൾ വരാതെ നോക്കുക.',
    },
  },
  {
    daysAgo: 3,
    title: {
      en: 'Sample: Demo General Hospital has a step-free way in',
      hi: 'नमूना: डेमो जनरल अस्पताल में बिना सीढ़ी का प्रवेश',
      ml: 'മാതൃക: ഡെമോ ജനറൽ ആശുപത്രിയിൽ പടിയില്ലാത്ത പ്രവേശനം',
    },
    body: {
      en: 'The first audit of this fictional hospital found the Casualty door half bolted shut and the Maternity lift out of order. A re-audit shows that the door is open and the lift runs again.\n\nOpen the hospital on the map to compare the two audits and download its report.',
      hi: 'इस काल्पनिक अस्पताल के पहले ऑडिट में आपातकालीन विभाग के दरवाज़े का एक पल्ला बंद और प्रसूति विभाग की लिफ़्ट खराब मिली थी। दोबारा ऑडिट में दरवाज़ा खुला और लिफ़्ट चालू मिली।\n\nदोनों ऑडिट की तुलना करने और रिपोर्ट डाउनलोड करने के लिए नक्शे पर अस्पताल खोलें।',
      ml: 'ഈ സാങ്കൽപ്പിക ആശുപത്രിയിലെ ആദ്യ ഓഡിറ്റിൽ അത്യാഹിത വിഭാഗത്തിന്റെ വാതിൽ പകുതി അടച്ചിട്ടതായും പ്രസവ വിഭാഗത്തിലെ ലിഫ്റ്റ് കേടായതായും കണ്ടെത്തിയിരുന്നു. പുനഃഓഡിറ്റിൽ വാതിൽ തുറന്നതായും ലിഫ്റ്റ് പ്രവർത്തിക്കുന്നതായും കണ്ടു.\n\nരണ്ട് ഓഡിറ്റുകളും താരതമ്യം ചെയ്യാനും റിപ്പോർട്ട് എടുക്കാനും മാപ്പിൽ ആശുപത്രി തുറക്കുക.',
    },
  },
];

interface DemoChallenge extends Omit<ChallengeInput, 'startsAt' | 'endsAt'> {
  /** Days from today. */
  startsIn: number;
  endsIn: number;
  joinedBy: Person[];
}

export const CHALLENGES: DemoChallenge[] = [
  {
    title: {
      en: 'Sample: five places near you',
      hi: 'नमूना: आपके आसपास के पाँच स्थान',
      ml: 'മാതൃക: അടുത്തുള്ള അഞ്ച് സ്ഥലങ്ങൾ',
    },
    startsIn: -14,
    endsIn: 76,
    goalCount: 5,
    joinedBy: ['auditor', 'colleague'],
  },
  {
    title: {
      en: 'Sample: schools for every child',
      hi: 'नमूना: हर बच्चे के लिए स्कूल',
      ml: 'മാതൃക: എല്ലാ കുട്ടികൾക്കും സ്കൂൾ',
    },
    startsIn: 14,
    endsIn: 104,
    goalCount: 3,
    locationType: 'school',
    joinedBy: [],
  },
];
