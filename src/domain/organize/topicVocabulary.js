/**
 * Everyday topics. `tags` lists the default tag and then its synonyms. One
 * `strong` term identifies the topic, whereas a `weak` term needs a second
 * term. "_" joins a two-word phrase, and a leading "^" anchors a word to the
 * start of the note. Plurals match too. `description` completes the reason
 * "Looks like …" and defaults to the tag.
 */
export const TOPICS = [
  {
    tags: ["shopping", "groceries", "grocery", "errands"],
    strong: `groceries supermarket shopping milk toothpaste shampoo deodorant detergent toilet_paper toilet_roll loo_roll
      kitchen_roll paper_towel bin_bag trash_bag dish_soap tea_bag coffee_bean washing_up dishwasher_tablet cling_film printer_ink
      olive_oil aldi lidl tesco costco`,
    weak: `buy ^buy ^order ^get ^need out_of low_on need_more get_more pick_up grab shop store egg bread butter cheese yogurt
      yoghurt banana apple coffee tea rice pasta cereal flour sugar juice onion potato tomato spinach carrot lemon oil oat
      soap battery bulb foil sponge sock liquid ink tablet`,
  },
  {
    tags: ["health", "medical", "doctor"],
    strong: `doctor dr gp dentist dental hygienist optician optometrist physio physiotherapy therapist therapy psychiatrist
      dermatologist prescription pharmacy medication meds medicine antibiotic inhaler vitamin ibuprofen paracetamol migraine
      headache symptom vaccine jab flu hospital clinic blood_test blood_pressure eye_test smear allergy rash
      the_dose my_dose side_effect adhd counsellor counselor`,
    weak: `appointment refill pain ache hurt sore dose pill tablet nurse knee tooth teeth throat cough fever sleep slept dizzy
      checkup referral scan surgery`,
  },
  {
    tags: ["money", "finance", "finances", "bills"],
    description: "money matters",
    strong: `the_bill phone_bill water_bill rent mortgage tax taxes budget savings_account overdraft pension loan debt payslip paycheck credit_card direct_debit
      standing_order bank_account owe subscription`,
    weak: `pay ^pay paid payment bill bank the_bank transfer refund invoice insurance cancel fee fine statement balance electricity gas council
      money savings £ $ €`,
  },
  {
    tags: ["work", "job", "office"],
    strong: `boss manager colleague coworker client standup timesheet stakeholder payroll hr quarterly onboarding at_work
      for_work team_meeting annual_leave performance_review slide_deck q1 q2 q3 q4 roadmap
      workload`,
    weak: `meeting slide presentation deadline report team project agenda office review expense sprint draft shift slack deck
      proposal spreadsheet retro invoice`,
  },
  {
    tags: ["home", "house", "chores", "household"],
    description: "home upkeep",
    strong: `laundry hoover vacuum dishwasher boiler plumber electrician landlord radiator gutter faucet declutter mop recycling
      washing_machine smoke_alarm smoke_detector bin_out bin_day trash_out descale bedsheet
      the_meter the_bin handyman ironing`,
    weak: `clean fix tidy wash leak leaking dripping tap sink shower bathroom kitchen bedroom hallway fridge freezer defrost oven
      bin trash shelf shelves curtain sheet towel bed paint door hinge drain garage kettle cupboard dishes
      light flickering mould mold window heating`,
  },
  {
    tags: ["family"],
    strong: `mum mom dad grandma grandpa grandad granny gran nan nana sister brother aunt auntie uncle cousin niece nephew family`,
    weak: `son daughter kid parent`,
  },
  {
    tags: ["gifts", "presents", "birthdays"],
    strong: `gift birthday_present christmas_present present_for present_idea gift_idea birthday_card wrapping_paper`,
    weak: `birthday present christmas anniversary wrap would_love`,
  },
  {
    tags: ["travel", "trips", "holiday", "vacation"],
    description: "travel plans",
    strong: `flight passport hotel airbnb hostel airport itinerary suitcase luggage vacation trip_to boarding_pass train_ticket
      travel campsite train_to`,
    weak: `trip holiday visa pack packing train ferry abroad beach adapter sunscreen booking`,
  },
  {
    tags: ["cooking", "recipes", "food", "meals"],
    strong: `recipe bake baking marinate simmer tbsp tsp half_cup preheat sourdough meal_prep meal_plan batch_cook slow_cooker
      dinner_idea air_fryer`,
    weak: `cook dinner roast soup curry stew sauce salad garlic chilli chicken lentil chickpea tofu noodle risotto
      ginger cumin dough leftover fry cup pinch minced chopped`,
  },
  {
    tags: ["fitness", "exercise", "workout", "gym"],
    strong: `gym workout yoga pilates jog jogging squat deadlift 5k 10k marathon parkrun treadmill cardio exercise`,
    weak: `run ran running swim swimming stretch km mile rep lap length training weights pace pool`,
  },
  {
    tags: ["garden", "gardening", "plants"],
    description: "gardening",
    strong: `garden gardening lawn compost seedling repot prune mow allotment greenhouse houseplant hedge mulch weeding
      raised_bed`,
    weak: `plant ^plant water seed sow weed bulb tulip rose soil pot basil tomato fern monstera`,
  },
  {
    tags: ["pets", "pet", "dog", "cat"],
    description: "pet care",
    strong: `vet dog cat puppy kitten flea kibble groomer hamster worming dog_food cat_food cat_litter the_vet`,
    weak: `litter leash collar pet`,
  },
  {
    tags: ["car"],
    description: "car care",
    strong: `the_car my_car mot tyre mechanic windscreen windshield wiper oil_change car_insurance car_tax petrol`,
    weak: `car tire brake engine garage parking fuel pressure`,
  },
  {
    tags: ["reading", "books", "to-read"],
    description: "something to read",
    strong: `novel audiobook memoir library_book book_club book_recommendation book_rec reading_list kindle`,
    weak: `read ^read reading book author chapter library article`,
  },
  {
    tags: ["watchlist", "movies", "films", "tv", "to-watch"],
    description: "something to watch",
    strong: `movie documentary netflix sitcom cinema`,
    weak: `watch ^watch film series episode season trailer`,
  },
  {
    tags: ["school", "study", "university"],
    description: "school or study",
    strong: `school homework exam essay lecture coursework dissertation thesis teacher professor semester flashcard
      permission_slip parents_evening school_trip`,
    weak: `study revise revision assignment class tutor quiz uniform seminar`,
  },
  {
    tags: ["moving", "move"],
    description: "moving home",
    strong: `movers removals moving_day moving_house moving_box new_flat new_apartment
      the_move new_address`,
    weak: `moving move box van the_van packing pack tape lease redirect`,
  },
  {
    tags: ["ideas"],
    description: "an idea",
    strong: `^idea app_idea story_idea business_idea podcast_idea what_if`,
    weak: `idea`,
  },
];
