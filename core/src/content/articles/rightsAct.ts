import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

/** docs/questions.md lists the source of each statement. */
export const rightsAct: Article = {
  id: ARTICLE_IDS.rightsAct,
  category: 'basics',
  updatedAt: '2027-01-06T00:00:00.000Z',
  title: {
    en: 'The Rights of Persons with Disabilities Act',
    hi: 'दिव्यांगजन अधिकार अधिनियम',
    ml: 'ഭിന്നശേഷി അവകാശ നിയമം',
  },
  body: {
    en: `In India, access is a duty and not a favour. The Rights of Persons with Disabilities Act, 2016 has been in force since April 2017. It covers private buildings that the public uses, as well as government ones.

## What the Act asks for
- Section 40: the Central Government sets the standards for buildings, transport and information.
- Section 44: a new building gets neither permission to build nor a completion certificate unless it meets them.
- Section 45: existing public buildings were given 5 years from the notification of the rules. The Central Government may give a State longer.
- Section 45 also makes governments and local bodies publish an action plan for essential services, such as health centres, hospitals, schools, railway stations and bus stops.

## Which standards
Rule 15 of the 2017 Rules points to the Harmonised Guidelines. In 2024, in Rajive Raturi v. Union of India, the Supreme Court found that this rule fell short of the Act. So ask which standards are in force before you build.

## Using your audit
- Give the report to the person in charge, with the fixes that cost nothing at the top. Agree on a date, then audit again.
- For a government building, ask to see the action plan.
- If nothing changes, write to the State Commissioner for Persons with Disabilities. Under section 80, the Commissioner can inquire into a denial of rights and take it up with the authority concerned. There is a Chief Commissioner at the Centre too.
- Say what happened, where, when, and what you want done. Attach your photos and measurements.

This is a summary, not legal advice. A score from this app does not show that a building meets or breaks the law.`,
    hi: `भारत में सुगम्यता कर्तव्य है, कृपा नहीं। दिव्यांगजन अधिकार अधिनियम, 2016 अप्रैल 2017 से लागू है। इसमें सरकारी इमारतों के साथ वे निजी इमारतें भी आती हैं जिन्हें जनता इस्तेमाल करती है।

## अधिनियम क्या कहता है
- धारा 40: इमारतों, परिवहन और सूचना के मानक केंद्र सरकार तय करती है।
- धारा 44: उन मानकों पर खरी उतरे बिना नई इमारत को न निर्माण की अनुमति मिलती है, न पूर्णता प्रमाणपत्र।
- धारा 45: मौजूदा सार्वजनिक इमारतों को नियमों की अधिसूचना से 5 साल का समय दिया गया। केंद्र सरकार किसी राज्य को और समय दे सकती है।
- धारा 45 के तहत सरकारों और स्थानीय निकायों को स्वास्थ्य केंद्र, अस्पताल, स्कूल, रेलवे स्टेशन और बस स्टॉप जैसी ज़रूरी सेवाओं के लिए कार्ययोजना भी प्रकाशित करनी होती है।

## कौन से मानक
2017 के नियमों का नियम 15 हार्मोनाइज़्ड गाइडलाइंस की ओर इशारा करता है। 2024 में राजीव रतूड़ी बनाम भारत संघ मामले में उच्चतम न्यायालय ने पाया कि यह नियम अधिनियम पर खरा नहीं उतरता। इसलिए निर्माण से पहले पूछ लें कि कौन से मानक लागू हैं।

## अपने ऑडिट का इस्तेमाल
- रिपोर्ट प्रभारी को दें और बिना खर्च वाले सुधार सबसे ऊपर रखें। एक तारीख तय करें, फिर दोबारा ऑडिट करें।
- सरकारी इमारत हो तो कार्ययोजना दिखाने को कहें।
- कुछ न बदले तो राज्य दिव्यांगजन आयुक्त को लिखें। धारा 80 के तहत आयुक्त अधिकारों से वंचित किए जाने की जाँच कर सकते हैं और मामला संबंधित प्राधिकारी के सामने उठा सकते हैं। केंद्र में मुख्य आयुक्त भी हैं।
- लिखें कि क्या हुआ, कहाँ, कब, और आप क्या चाहते हैं। अपनी फ़ोटो और नाप साथ लगाएँ।

यह सारांश है, कानूनी सलाह नहीं। इस ऐप के स्कोर से यह साबित नहीं होता कि इमारत कानून का पालन करती है या उसे तोड़ती है।`,
    ml: `ഇന്ത്യയിൽ പ്രാപ്യത ഔദാര്യമല്ല, കടമയാണ്. 2016-ലെ ഭിന്നശേഷി അവകാശ നിയമം 2017 ഏപ്രിൽ മുതൽ നിലവിലുണ്ട്. സർക്കാർ കെട്ടിടങ്ങൾക്കൊപ്പം പൊതുജനം ഉപയോഗിക്കുന്ന സ്വകാര്യ കെട്ടിടങ്ങൾക്കും ഇതു ബാധകമാണ്.

## നിയമം ആവശ്യപ്പെടുന്നത്
- വകുപ്പ് 40: കെട്ടിടങ്ങൾക്കും ഗതാഗതത്തിനും വിവരവിനിമയത്തിനുമുള്ള മാനദണ്ഡങ്ങൾ കേന്ദ്ര സർക്കാർ നിശ്ചയിക്കുന്നു.
- വകുപ്പ് 44: അവ പാലിക്കാത്ത പുതിയ കെട്ടിടത്തിന് നിർമാണാനുമതിയോ പൂർത്തീകരണ സർട്ടിഫിക്കറ്റോ കിട്ടില്ല.
- വകുപ്പ് 45: നിലവിലുള്ള പൊതുകെട്ടിടങ്ങൾക്ക് ചട്ടങ്ങൾ വിജ്ഞാപനം ചെയ്തതു മുതൽ 5 വർഷം നൽകി. ഒരു സംസ്ഥാനത്തിന് കൂടുതൽ സമയം നൽകാൻ കേന്ദ്ര സർക്കാരിനു കഴിയും.
- ആരോഗ്യകേന്ദ്രം, ആശുപത്രി, സ്കൂൾ, റെയിൽവേ സ്റ്റേഷൻ, ബസ് സ്റ്റോപ്പ് തുടങ്ങിയ അവശ്യസേവനങ്ങൾക്കായി സർക്കാരുകളും തദ്ദേശസ്ഥാപനങ്ങളും കർമപദ്ധതി പ്രസിദ്ധീകരിക്കണമെന്നും വകുപ്പ് 45 പറയുന്നു.

## ഏതു മാനദണ്ഡങ്ങൾ
2017-ലെ ചട്ടങ്ങളിലെ ചട്ടം 15 ഹാർമണൈസ്ഡ് ഗൈഡ്‌ലൈൻസിനെയാണ് ചൂണ്ടിക്കാട്ടുന്നത്. ഈ ചട്ടം നിയമത്തിനൊത്ത് ഉയരുന്നില്ലെന്ന് 2024-ൽ രാജീവ് രതൂരിയും കേന്ദ്ര സർക്കാരും തമ്മിലുള്ള കേസിൽ സുപ്രീം കോടതി കണ്ടെത്തി. അതിനാൽ പണിയുംമുമ്പ് ഏതു മാനദണ്ഡങ്ങളാണ് നിലവിലുള്ളതെന്ന് അന്വേഷിക്കുക.

## നിങ്ങളുടെ ഓഡിറ്റ് ഉപയോഗിക്കാൻ
- ചെലവില്ലാത്ത പരിഹാരങ്ങൾ ആദ്യം എടുത്തുപറഞ്ഞ് റിപ്പോർട്ട് ചുമതലയുള്ളയാൾക്ക് നൽകുക. ഒരു തീയതി നിശ്ചയിച്ച് വീണ്ടും ഓഡിറ്റ് ചെയ്യുക.
- സർക്കാർ കെട്ടിടമാണെങ്കിൽ കർമപദ്ധതി കാണിച്ചുതരാൻ ആവശ്യപ്പെടുക.
- മാറ്റമൊന്നുമില്ലെങ്കിൽ സംസ്ഥാന ഭിന്നശേഷി കമ്മീഷണർക്ക് എഴുതുക. വകുപ്പ് 80 പ്രകാരം, അവകാശനിഷേധം അന്വേഷിക്കാനും ബന്ധപ്പെട്ട അധികാരിയുടെ മുന്നിൽ ഉന്നയിക്കാനും കമ്മീഷണർക്കു കഴിയും. കേന്ദ്രത്തിൽ ചീഫ് കമ്മീഷണറുമുണ്ട്.
- എന്ത്, എവിടെ, എപ്പോൾ സംഭവിച്ചു എന്നും എന്തു നടപടി വേണമെന്നും എഴുതുക. ഫോട്ടോകളും അളവുകളും ഒപ്പം വയ്ക്കുക.

ഇതൊരു സംഗ്രഹമാണ്, നിയമോപദേശമല്ല. ഒരു കെട്ടിടം നിയമം പാലിക്കുന്നുവെന്നോ ലംഘിക്കുന്നുവെന്നോ ഈ ആപ്പിലെ സ്കോർ തെളിയിക്കുന്നില്ല.`,
  },
};
