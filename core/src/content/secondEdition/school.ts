import {kept, revisedCategory} from './revise';

export const school = revisedCategory('school', {
  questions: [
    kept('school.shared_rooms'),
    kept('school.desk'),
    kept('school.learning_materials'),
    kept('school.stage', {
      criteria: {
        partial: {
          en: 'There is a portable ramp, or a way round the outside.',
          hi: 'उठाकर रखने वाला रैंप है, या बाहर से घूमकर रास्ता है।',
          ml: 'എടുത്തുവയ്ക്കുന്ന റാമ്പോ പുറത്തുകൂടി ചുറ്റിയുള്ള വഴിയോ ഉണ്ട്.',
        },
        na: {en: 'There is no raised stage.', hi: 'ऊँचा मंच नहीं है।', ml: 'ഉയർന്ന സ്റ്റേജ് ഇല്ല.'},
      },
    }),
  ],
});
