import { createWordSet } from "./createWordSet";

// Nouns are singular: `hasNoun` also matches a plural.

export const APPOINTMENT_NOUNS =
  createWordSet(`1:1 accountant agm anniversary appointment
appt assembly audition ballet baptism barbecue barber bbq bday birthday blood bloodwork
booking breakfast briefing brunch call catchup ceremony checkup check-up chiro
chiropodist chiropractor choir christening church class clinic club coffee concert
conference consult consultation counseling counselling counsellor counselor court date
delivery demo dental dentist derm dermatologist dinner doc doctor dr drink electrician
engineer exam ferry fitting flight funeral game gig gp graduation groomer gym haircut
hairdresser hearing hospital hygienist induction inspection interview jab lab lecture
lesson lunch massage match meeting meetup midterm midwife mot movie mri mtg nurse op
optician optometrist orientation ortho orthodontist osteopath party pediatrician physical
physio pickup pilates playdate plumber podiatrist practice presentation psych
psychiatrist quiz recital rehearsal reservation retro review scan screening seminar
service session shift show solicitor specialist standup surgery swimming sync test
therapist therapy tour tournament train training tutorial tutoring ultrasound vaccination
vaccine vet viewing visit webinar wedding workshop x-ray xray yoga zoom`);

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
revision rsvp rubbish rx shopping slide subscription ticket transfer trash tuition update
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

export const PERSON_NOUNS =
  createWordSet(`auntie aunt boss brother dad daughter gran
grandad grandma grandpa granny landlord mam mom mother mum nan nana sister son uncle`);
