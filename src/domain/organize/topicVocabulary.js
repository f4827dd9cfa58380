/**
 * Everyday topics. `tags` lists the default tag and then its synonyms. One
 * `strong` term identifies the topic, whereas a `weak` term needs a second
 * term. "_" joins a two-word phrase, and a leading "^" anchors a word to the
 * start of the note. Plurals match too. `id` is stored as a suggestion's
 * reason, so it never changes. While a topic with a `project` is active, one
 * `related` term suffices for a note with no topic or an overlapping one.
 */
export const TOPICS = [
  {
    id: "shopping",
    tags: ["shopping", "groceries", "grocery", "errands"],
    strong: `groceries supermarket shopping milk toothpaste shampoo deodorant detergent toilet_paper toilet_roll loo_roll
      kitchen_roll paper_towel bin_bag trash_bag dish_soap tea_bag coffee_bean washing_up dishwasher_tablet cling_film printer_ink
      olive_oil aldi lidl tesco costco`,
    weak: `buy ^buy ^order ^get ^need out_of low_on need_more get_more pick_up grab shop store egg bread butter cheese yogurt
      yoghurt banana apple coffee tea rice pasta cereal flour sugar juice onion potato tomato spinach carrot lemon oil oat
      soap battery bulb foil sponge sock liquid ink tablet`,
  },
  {
    id: "health",
    tags: ["health", "medical", "doctor"],
    strong: `doctor dr gp dentist dental hygienist optician optometrist physio physiotherapy therapist therapy psychiatrist
      dermatologist prescription pharmacy medication meds medicine antibiotic inhaler vitamin ibuprofen paracetamol migraine
      headache symptom vaccine jab flu hospital clinic blood_test blood_pressure eye_test smear allergy rash
      the_dose my_dose side_effect adhd counsellor counselor`,
    weak: `appointment refill pain ache hurt sore dose pill tablet nurse knee tooth teeth throat cough fever sleep slept dizzy
      checkup referral scan surgery`,
  },
  {
    id: "money",
    tags: ["money", "finance", "finances", "bills"],
    strong: `the_bill phone_bill water_bill rent mortgage tax taxes budget savings_account overdraft pension loan debt payslip paycheck credit_card direct_debit
      standing_order bank_account owe subscription`,
    weak: `pay ^pay paid payment bill bank the_bank transfer refund invoice insurance cancel fee fine statement balance electricity gas council
      money savings £ $ €`,
  },
  {
    id: "work",
    tags: ["work", "job", "office"],
    strong: `boss manager colleague coworker client standup timesheet stakeholder payroll hr quarterly onboarding at_work
      for_work team_meeting annual_leave performance_review slide_deck q1 q2 q3 q4 roadmap
      workload`,
    weak: `meeting slide presentation deadline report team project agenda office review expense sprint draft shift slack deck
      proposal spreadsheet retro invoice`,
  },
  {
    id: "home",
    tags: ["home", "house", "chores", "household"],
    strong: `laundry hoover vacuum dishwasher boiler plumber electrician landlord radiator gutter faucet declutter mop recycling
      washing_machine smoke_alarm smoke_detector bin_out bin_day trash_out descale bedsheet
      the_meter the_bin handyman ironing`,
    weak: `clean fix tidy wash leak leaking dripping tap sink shower bathroom kitchen bedroom hallway fridge freezer defrost oven
      bin trash shelf shelves curtain sheet towel bed paint door hinge drain garage kettle cupboard dishes
      light flickering mould mold window heating`,
  },
  {
    id: "family",
    tags: ["family"],
    strong: `mum mom dad grandma grandpa grandad granny gran nan nana sister brother aunt auntie uncle cousin niece nephew family`,
    weak: `son daughter kid parent`,
  },
  {
    id: "gifts",
    tags: ["gifts", "presents", "birthdays"],
    strong: `gift birthday_present christmas_present present_for present_idea gift_idea birthday_card wrapping_paper`,
    weak: `birthday present christmas anniversary wrap would_love`,
  },
  {
    id: "travel",
    tags: ["travel", "trips", "holiday", "vacation"],
    strong: `flight passport hotel airbnb hostel airport itinerary suitcase luggage vacation trip_to boarding_pass train_ticket
      travel campsite train_to`,
    weak: `trip holiday visa pack packing train ferry abroad beach adapter sunscreen booking`,
  },
  {
    id: "cooking",
    tags: ["cooking", "recipes", "food", "meals"],
    strong: `recipe bake baking marinate simmer tbsp tsp half_cup preheat sourdough meal_prep meal_plan batch_cook slow_cooker
      dinner_idea air_fryer`,
    weak: `cook dinner roast soup curry stew sauce salad garlic chilli chicken lentil chickpea tofu noodle risotto
      ginger cumin dough leftover fry cup pinch minced chopped`,
  },
  {
    id: "fitness",
    tags: ["fitness", "exercise", "workout", "gym"],
    strong: `gym workout yoga pilates jog jogging squat deadlift 5k 10k marathon parkrun treadmill cardio exercise`,
    weak: `run ran running swim swimming stretch km mile rep lap length training weights pace pool`,
  },
  {
    id: "garden",
    tags: ["garden", "gardening", "plants"],
    strong: `garden gardening lawn compost seedling repot prune mow allotment greenhouse houseplant hedge mulch weeding
      raised_bed`,
    weak: `plant ^plant water seed sow weed bulb tulip rose soil pot basil tomato fern monstera`,
  },
  {
    id: "pets",
    tags: ["pets", "pet", "dog", "cat"],
    strong: `vet dog cat puppy kitten flea kibble groomer hamster worming dog_food cat_food cat_litter the_vet`,
    weak: `litter leash collar pet`,
  },
  {
    id: "car",
    tags: ["car"],
    strong: `the_car my_car mot tyre mechanic windscreen windshield wiper oil_change car_insurance car_tax petrol`,
    weak: `car tire brake engine garage parking fuel pressure`,
  },
  {
    id: "reading",
    tags: ["reading", "books", "to-read"],
    strong: `novel audiobook memoir library_book book_club book_recommendation book_rec reading_list kindle`,
    weak: `read ^read reading book author chapter library article`,
  },
  {
    id: "watchlist",
    tags: ["watchlist", "movies", "films", "tv", "to-watch"],
    strong: `movie documentary netflix sitcom cinema`,
    weak: `watch ^watch film series episode season trailer`,
  },
  {
    id: "school",
    tags: ["school", "study", "university"],
    strong: `school homework exam essay lecture coursework dissertation thesis teacher professor semester flashcard
      permission_slip parents_evening school_trip`,
    weak: `study revise revision assignment class tutor quiz uniform seminar`,
  },
  {
    id: "moving",
    tags: ["moving", "move", "house-move", "moving-house"],
    strong: `movers removals moving_day moving_house moving_box new_flat new_apartment
      the_move new_address new_house change_address address_change moving_out moving_in`,
    weak: `moving move box van the_van packing pack tape lease redirect`,
    project: {
      overlappingTopics: ["home", "money", "shopping"],
      related: `moving move_in move_out box pack packing unpack unpacking bubble_wrap van storage landlord tenancy lease
        deposit inventory estate_agent letting_agent realtor solicitor new_place old_place the_flat old_flat old_house
        new_bedroom new_kitchen new_living redirect forwarding broadband utilities meter_reading furniture sofa wardrobe
        curtain measure`,
    },
  },
  {
    id: "ideas",
    tags: ["ideas"],
    strong: `^idea app_idea story_idea business_idea podcast_idea what_if`,
    weak: `idea`,
  },
];
