import { createWordSet } from "./createWordSet";

// Nouns are singular: `hasNoun` also matches a plural.

const LEISURE = `breakfast brunch call church coffee date dinner drink game gym lunch match
movie party show swimming train visit yoga`;

/** Appointments that a diary also reports: "lunch with my son today". */
export const LEISURE_NOUNS = createWordSet(LEISURE);

export const APPOINTMENT_NOUNS = createWordSet(
  LEISURE,
  `1:1 accountant agm anniversary appointment appt assembly audition ballet baptism barbecue barber bbq bday birthday blood bloodwork booking briefing catchup ceremony checkup check-up chiro chiropodist chiropractor choir christening class clinic club concert conference consult consultation counseling counselling counsellor counselor court delivery demo dental dentist derm dermatologist doc doctor dr electrician engineer exam ferry fitting flight funeral gig gp graduation groomer haircut hairdresser hearing hospital hygienist induction inspection interview jab lab lecture lesson massage meeting meetup midterm midwife mot mri mtg nurse op optician optometrist orientation ortho orthodontist osteopath pediatrician physical physio pickup pilates playdate plumber podiatrist practice presentation psych psychiatrist quiz recital rehearsal reservation retro review scan screening seminar service session shift solicitor specialist standup surgery sync test therapist therapy tour tournament training tutorial tutoring ultrasound vaccination vaccine vet viewing webinar wedding workshop x-ray xray zoom`,
);

const PAPERWORK = `application benefit bill claim contract council dmv dvla expense fafsa
form hmrc insurance invoice irs lease licence license loan mortgage paperwork passport
payroll pension permit refund registration rego reimbursement renewal tax timesheet visa`;

/** Words of a title that make its energy cost medium. */
export const MEDIUM_COST_WORDS = createWordSet(PAPERWORK);

export const MEDIUM_COST_VERBS = createWordSet(
  "apply call dispute facetime file negotiate phone register renew ring submit telephone",
);

/** Nouns that make a phrase without a verb a to-do: "student loan payment". */
export const CHORE_NOUNS = createWordSet(
  PAPERWORK,
  `agenda appointment appt assessment assignment backup bin booking budget card change check
checklist cheque chore cleaning coursework deadline deposit dish draft email errand essay
estimate fee followup gift grocery haircut homework hoovering hw inspection ironing
laundry letter med medication mot order package packing parcel payment prep prescription
present presentation proposal quote receipt recycling refill rent repair report return
review revision rsvp rubbish rx shopping slide subscription ticket transfer trash tuition update
vacuuming washing worksheet`,
);

export const SUPPLY_NOUNS =
  createWordSet(`apple avocado bacon bag banana battery bean
bleach bread bulb butter carrot cereal charger cheese chicken coffee compost conditioner
cream deodorant detergent diaper egg envelope filter floss flour foil food formula fruit
garlic gas ibuprofen ink juice ketchup lemon lettuce lightbulb liquid litter milk nappy
oat oil onion paper paracetamol pasta pepper petrol plaster pod potato powder razor rice
roll salt sauce shampoo soap sock spinach sponge stamp sugar sunscreen tablet tampon tape
tea teabag tissue tomato toner toothbrush toothpaste towel veg vinegar vitamin wipe
yoghurt yogurt`);

/** What can be needed or run out of without being a to-do: "need a hug". */
export const ABSTRACT_NOUNS =
  createWordSet(`air attention bed blue break breath character
control cry day depth distance drink energy excuse everyone everything friend habit head
help holiday hope hour house hug idea it life lie love luck me mind minute miracle moment
motivation nap nothing nowhere office option order patience peace people place practice
quiet reach rest shape shower sight silence sleep someone something sort space spoon
steam stock that thing this time touch town vacation validation way weekend word work you`);

/** Nouns that make a compound with a verb before them: "order number". */
export const COMPOUND_HEADS =
  createWordSet(`club code id idea ideas no number password pin
quality rec recommendation recs ref reference size`);

export const PERSON_NOUNS =
  createWordSet(`auntie aunt boss brother dad daughter gran
grandad grandma grandpa granny landlord mam mom mother mum nan nana sister son uncle`);
