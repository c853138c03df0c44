/** What a message is about, when it is not a request for training. */
export type Topic =
  | 'emergency'
  | 'pain'
  | 'illness'
  | 'medical'
  | 'review'
  | 'agenda'
  | 'readiness'
  | 'adjustToday'
  | 'zones'
  | 'liftProgress'
  | 'technique'
  | 'missed'
  | 'dayOff'
  | 'method'
  | 'nutrition'
  | 'thanks'
  | 'help';

const NOT_A_COMPLAINT =
  /\b(?:no|not|without|never|any|zero|free of|avoid|prevent|preventing|dont (?:want to )?get)(?: (?:in|any|more|getting|feeling|an?))* (?:pain|injur\w+|hurt\w*|sick|ill)\b(?: or \w+)?|\b(?:pain|injury) (?:free|prevention|cave)|\bsick (?:and tired )?of\b|\b(?:doesnt|nothing) hurts?\b/g;
const JOINT = String.raw`(?:knees?|ankles?|hips?|back|neck|shoulders?|elbows?|wrists?|foot|feet|heels?|shins?|achilles|groin|calf|hamstring|joints?)`;

const TRAINING =
  '(?:an? |my |any |todays |the )?(?:workout|working out|train|training|exercise|exercising|session|anything)';
const UNWILLING =
  '(?:dont|didnt|not) (?:really |even )?(?:want(?: to)?|wanna|feel(?:ing)? (?:like|up to)|going to|gonna|in the mood (?:to|for))';
const DAY_OFF = [
  String.raw`\b(?:${UNWILLING}|cant(?: be bothered to| face)?|(?:too \w+|no (?:time|energy|motivation)) (?:to|for)|rather not) (?:do |doing )?${TRAINING}`,
  String.raw`\b(?:skip|cancel|hate) ${TRAINING}|^(?:no|not) ${TRAINING}|^(?:not|skip) today|^rest day`,
  String.raw`\b(?:take|taking|need|want|have|having) (?:an? |the |to )?(?:rest(?: day)?|day off|today off|break)`,
  String.raw`\b(?:unmotivated|not motivated|no motivation|lost (?:my |all )?motivation|cant be bothered|dont feel like it)`,
];
/** "I don't want to train legs" and "I can't train on Fridays" go on to ask for something. A reason does not. */
const NOTHING_ELSE =
  '(?: (?:today|tonight|now|right now|at all|any ?more|please|tomorrow|this (?:morning|evening)))*(?:[,.]? (?:because |cos )?(?:im|i am|i feel) [a-z ]{1,24})?[ .!?]*$';

/** The first that matches wins, so health comes before everything. */
const TOPICS: readonly [Topic, RegExp][] = [
  [
    'emergency',
    /\bchest (?:pains?|tightness|pressure|(?:is |feels |felt )?(?:tight|hurts?|hurting))|\b(?:pain|tightness|pressure) in (?:my|the) chest|\btight chest|\b(?:fainted|fainting|passed out|blacked out|palpitations|irregular heart ?beat|cant breathe|(?:trouble|difficulty) breathing|short(?:ness)? of breath|concussion|hit my head)\b/,
  ],
  [
    'pain',
    new RegExp(
      String.raw`\b(?:pain\w*|hurt\w*|injur\w+|aches?|aching|sprain\w*|strained|swollen|swelling|torn|tore|fractur\w+|\w+itis|shin splints|sciatica|niggle|twinge|tweaked|numb\w*|limping|hernia\w*|acl|mcl|meniscus|plantar|it band|itbs?|rotator cuff|(?:slipped|bulging) dis[ck]|(?:runners|jumpers) knee|(?:tennis|golfers) elbow|frozen shoulder|\w*tendin\w+|impinge\w+|dislocat\w+|rehab\w*|flar(?:e|ed|ing) up|broken (?:leg|arm|toe|rib|finger|collarbone|${JOINT})|${JOINT} (?:problems?|issues?|trouble|replacement|cant (?:take|handle))|(?:problems?|issues?|trouble) with my (?:\w+ )?${JOINT}|(?:pulled|twisted|rolled|broke) (?:a|my) (?:\w+ )?(?:muscle|quad|leg|arm|toe|${JOINT})|(?:bad|sore|dodgy|stiff|bum|busted|cranky|messed up(?: my)?|wrecked my) (?:left |right |lower )?${JOINT}|${JOINT} (?:is|are|feels?|has been|have been) (?:\w+ ){0,2}(?:sore|tight|stiff|bad|dodgy|shot|messed up|cranky|iffy|killing|bothering|playing up|acting up|clicking))\b`,
    ),
  ],
  [
    'illness',
    /\b(?:sick|(?:im|am|feel|feeling|been|was|fell|got) (?:\w+ )?ill|illness|unwell|fever\w*|flu|covid|(?:a|head|chest|bad) cold(?! (?:day|morning|weather|run))|cough\w*|sore throat|nause\w+|vomit\w*|throwing up|diarrh\w+|dizzy|dizziness|light ?headed|infection|migraine|headache|under the weather|stomach bug)\b/,
  ],
  [
    'medical',
    /\b(?:pregnan\w+|postpartum|surgery|operation|osteo\w+|epilep\w+|cancer|chemo\w*|hypertension|heart (?:condition|disease|problem)|diabet\w+|blood pressure|asthma|medication)\b/,
  ],
  [
    'readiness',
    /\b(?:how (?:well )?(?:recovered|ready|fresh|tired) am i|am i (?:recovered|ready to train|over ?training|doing too much|training too)|readiness|hrv|hows? (?:is |was )?my (?:recovery|sleep)|should i (?:rest|train|take a rest|workout)|do i need (?:a |to )?rest)/,
  ],
  [
    'adjustToday',
    /\b(?:adjust|adapt|modify|tweak|change|ease|shorten|lighten) (?:my )?(?:today|workout (?:for )?today)|\bmake (?:my )?todays?\b|\b(?:slept (?:badly|poorly|terribly)|didnt sleep|bad nights? sleep)/,
  ],
  [
    'review',
    /\bhow(?:s| (?:was|is|did|has|have|am|much|many|far))\b.*\b(?:week|month|training|doing|lately|i do|been going)\b(?! (?:should|do i need))|\b(?:review|recap|summari[sz]e|summary|analy[sz]e|assess)\b|\bwhat (?:did|have) i (?:do|done|train)|\bam i on track|\bmy (?:stats|progress)$/,
  ],
  [
    'agenda',
    /\bwhat(?:s| is| do i have| have i got) (?:on|planned|scheduled|next|coming|(?:my|todays|tomorrows) (?:next )?(?:workout|session))|\bwhat do i have\b|\bshow (?:me )?my (?:calendar|schedule|week)/,
  ],
  [
    'zones',
    /\bmy (?:\w+ ){0,2}(?:zones|paces)\b|\bwhat(?:s| is| are| does)? (?:my )?(?:zone|z\d|easy pace|threshold|ftp|css)|\bwhat pace|\bhow fast should/,
  ],
  [
    'liftProgress',
    /\bhow (?:much|heavy)(?: weight)? (?:should|can|do) i|\bwhat (?:weight|load)|\bhow(?:s| is| are) my\b|\b(?:should i|time to) (?:add weight|go heavier|increase)|\bwhats my (?:best|max|1 ?rm|pr|pb)|\boverload\b(?!.*\b(?:plan|program))|\bwhat should i (?:bench|squat|deadlift|press)/,
  ],
  [
    'technique',
    /\bhow (?:do (?:i|you)|to) (?:do|perform|squat|deadlift|bench)\b|\b(?:form|technique|cues?|tips) (?:for|on) |\b(?:proper|correct|good) form\b|\bform (?:tips|cues|check)\b/,
  ],
  ['dayOff', new RegExp(`(?:${DAY_OFF.join('|')})${NOTHING_ELSE}`)],
  ['missed', /\bi (?:missed|skipped)\b(?!.*\b(?:plan|give me)\b)/],
  [
    'method',
    /^why\b.*\b(?:easy|slow|lighter|taper|rest|deload|apart)\b|\bis it (?:ok|okay|bad|fine) to (?:run|train|lift|ride)\b|\bhow (?:often|many days)\b.*\bshould i\b/,
  ],
  [
    'nutrition',
    /\b(?:eat|eating|diet|meals?|nutrition|protein|carbs|macros|supplements?|creatine|recipe|fuel+ing)\b/,
  ],
  [
    'thanks',
    /^(?:(?:ok|okay|great|perfect|nice|cool|awesome|looks good|sounds good|thanks?|thank you|thx|cheers|so much|a lot|coach)[ ,.!]*)+$/,
  ],
  [
    'help',
    /^(?:(?:hi|hello|hey|yo|good (?:morning|evening|afternoon)|there|coach|help|me)[ ,.!?]*)+$|\bwhat (?:can|do) you do\b|\bwho are you\b|\bare you (?:an? )?(?:ai|human|real|bot)\b/,
  ],
];

export function topicOf(text: string): Topic | undefined {
  const said = text.replace(NOT_A_COMPLAINT, '');
  return TOPICS.find(([, pattern]) => pattern.test(said))?.[0];
}

/** These are answered by fixed words, whoever is writing the replies. */
export const isHealthTopic = (topic: Topic | undefined): boolean =>
  topic === 'emergency' || topic === 'pain' || topic === 'illness' || topic === 'medical';
