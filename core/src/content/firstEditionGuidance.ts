import type {LocalizedText} from '../schemas/fields';
import type {Effort} from '../schemas/questionSet';

const ALWAYS = ['entrances.step_free', 'entrances.door_width', 'emergency_exits.step_free'];

const HAZARDS = [
  'pathways.drains',
  'restrooms.floor',
  'internal_routes.head_clearance',
  'internal_routes.step_edges',
  'emergency_exits.alarm',
  'transport_hub.platform_edge',
  'park.edges',
];

const BARRIERS: Record<string, LocalizedText> = {
  'entrances.step_free': {
    en: 'No step-free way in',
    hi: 'बिना सीढ़ी का कोई प्रवेश नहीं',
    ml: 'പടിയില്ലാത്ത പ്രവേശനമില്ല',
  },
  'entrances.door_width': {
    en: 'Entrance too narrow for a wheelchair',
    hi: 'प्रवेश व्हीलचेयर के लिए बहुत संकरा',
    ml: 'കവാടത്തിന് വീൽചെയർ കടക്കാൻ വീതിയില്ല',
  },
  'pathways.step_free': {
    en: 'Steps block the path',
    hi: 'रास्ते में सीढ़ियों की रुकावट',
    ml: 'നടപ്പാതയിൽ പടികൾ തടസ്സമാണ്',
  },
  'restrooms.provided': {
    en: 'No accessible toilet',
    hi: 'सुगम्य शौचालय नहीं',
    ml: 'ഭിന്നശേഷി സൗഹൃദ ശുചിമുറിയില്ല',
  },
  'internal_routes.step_free': {
    en: 'Steps block the way inside',
    hi: 'अंदर के रास्ते में सीढ़ियों की रुकावट',
    ml: 'ഉള്ളിലെ വഴിയിൽ പടികൾ തടസ്സമാണ്',
  },
  'lifts.provided': {
    en: 'No working lift to the other floors',
    hi: 'दूसरी मंज़िलों के लिए चालू लिफ़्ट नहीं',
    ml: 'മറ്റു നിലകളിലേക്ക് പ്രവർത്തിക്കുന്ന ലിഫ്റ്റില്ല',
  },
  'emergency_exits.step_free': {
    en: 'No step-free way out in an emergency',
    hi: 'आपात स्थिति में बिना सीढ़ी का निकास नहीं',
    ml: 'അടിയന്തരഘട്ടത്തിൽ പടിയില്ലാതെ പുറത്തുകടക്കാനാകില്ല',
  },
  'transport_hub.platform_access': {
    en: 'No step-free way to the platforms',
    hi: 'प्लेटफ़ॉर्म तक बिना सीढ़ी का रास्ता नहीं',
    ml: 'പ്ലാറ്റ്ഫോമിലേക്ക് പടിയില്ലാത്ത വഴിയില്ല',
  },
  'transport_hub.boarding': {
    en: 'No way to board in a wheelchair',
    hi: 'व्हीलचेयर से चढ़ने की सुविधा नहीं',
    ml: 'വീൽചെയറിൽ വാഹനത്തിൽ കയറാനാകില്ല',
  },
};

/** Each category's questions, by the effort of their usual fix. */
const EFFORTS: Record<string, Partial<Record<Effort, string[]>>> = {
  entrances: {
    repair: ['ramp_handrails', 'door_handle'],
    works: ['step_free', 'ramp', 'ramp_slope', 'ramp_width', 'ramp_landings', 'door_width'],
  },
  parking: {repair: ['reserved_bay', 'bay_width', 'distance', 'drop_off'], works: ['route']},
  pathways: {
    repair: ['surface', 'drains', 'rest_seats', 'lighting'],
    works: ['step_free', 'width', 'tactile_route'],
  },
  restrooms: {
    repair: ['grab_bars', 'grab_bar_height', 'seat_height', 'basin', 'floor', 'alarm'],
    works: ['provided', 'door_width', 'turning_space'],
  },
  internal_routes: {
    free: ['corridor_width'],
    repair: ['step_free', 'head_clearance', 'stair_handrails', 'step_edges'],
    works: ['door_width'],
  },
  lifts: {
    repair: ['button_height', 'braille_buttons', 'floor_announcements'],
    works: ['provided', 'door_width', 'car_size'],
  },
  signage: {repair: ['directions', 'contrast', 'pictograms', 'languages', 'braille']},
  service_counters: {
    free: ['deaf_visitors'],
    repair: ['height', 'knee_space', 'hearing_loop', 'drinking_water'],
  },
  emergency_exits: {free: ['plan'], repair: ['alarm', 'signs'], works: ['step_free', 'width']},
  hospital: {
    repair: ['wheelchairs', 'patient_calls', 'examination_couch'],
    works: ['ward_toilets'],
  },
  school: {repair: ['desk', 'learning_materials'], works: ['shared_rooms', 'stage']},
  transport_hub: {
    repair: ['platform_edge', 'boarding', 'announcements'],
    works: ['platform_access'],
  },
  park: {repair: ['edges', 'picnic_table'], works: ['attractions', 'play_equipment']},
};

/** What later editions say in each question itself. None of it changes a score. */
export const FIRST_EDITION_GUIDANCE = new Map(
  Object.entries(EFFORTS).flatMap(([category, byEffort]) =>
    Object.entries(byEffort).flatMap(([effort, names]) =>
      names.map(name => {
        const key = `${category}.${name}`;
        const flags = {always: ALWAYS.includes(key), hazard: HAZARDS.includes(key)};
        return [key, {...flags, effort: effort as Effort, barrier: BARRIERS[key]}] as const;
      }),
    ),
  ),
);
