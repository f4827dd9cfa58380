/**
 * Model-written groups of interchangeable words: everyday synonyms, short forms,
 * and UK and US variants. ";" or a line break ends a group, and "_" joins a
 * two-word phrase. A word can be in several groups, which stay separate.
 */
export const SYNONYM_TABLE = `
  mother mum mom mam mummy mommy mama; father dad daddy papa; parents folks; brother bro; sister sis
  grandmother grandma granny gran nan nana; grandfather grandpa grandad granddad gramps; grandchild grandkid grandson granddaughter
  husband hubby spouse; wife spouse; partner boyfriend girlfriend; boyfriend bf; girlfriend gf; child kid; baby infant newborn
  aunt auntie aunty; friend mate pal buddy; neighbour neighbor; boss manager supervisor; colleague coworker workmate
  babysitter sitter nanny childminder; nursery daycare creche preschool kindergarten childcare; teacher tutor instructor
  professor prof lecturer; lawyer solicitor attorney; realtor estate_agent; landlord landlady; roommate flatmate housemate
  client customer; cleaner housekeeper; builder contractor; mechanic garage; hairdresser barber stylist salon; postman mailman

  doctor dr doc gp physician; surgery clinic; dentist dental; optician optometrist eye_doctor; vet veterinarian
  physio physiotherapy physiotherapist physical_therapy; therapist counsellor counselor psychologist; pediatrician paediatrician
  pharmacy chemist drugstore pharmacist; medication medicine meds pill tablet drug; prescription rx script; dose dosage
  vaccine vaccination jab shot immunisation immunization booster; injection jab shot; operation surgery; er emergency_room
  paracetamol acetaminophen tylenol; ibuprofen advil nurofen; painkiller paracetamol ibuprofen aspirin; bandage plaster bandaid
  glasses spectacles specs eyeglasses; sunglasses shades; contacts lenses; headache migraine; stomach tummy belly
  sick ill unwell poorly; fever temperature; flu influenza; pain ache sore; allergy allergic; bp blood_pressure
  cream ointment lotion; sunscreen suncream sunblock spf; inhaler puffer; vitamin supplement; exercise workout; run jog
  weight weigh; anxiety anxious worry; tired exhausted fatigue; checkup physical

  couch sofa settee; fridge refrigerator; stove cooker hob oven; slow_cooker crockpot; tap faucet; trash rubbish garbage waste
  bin trash_can dustbin garbage_can; vacuum hoover; torch flashlight; wardrobe closet; cupboard cabinet; dresser drawers bureau
  duvet comforter quilt; curtain drapes blinds; rug carpet mat; pillow cushion; cot crib; loft attic; cellar basement
  toilet loo lavatory bathroom restroom wc; bath tub bathtub; sink basin; lounge living_room sitting_room; hall hallway corridor
  flat apartment apt condo; garden yard backyard; lawn grass; lift elevator; boiler furnace water_heater
  heating heater radiator; ac aircon air_conditioning; socket outlet; fuse breaker; stopcock shutoff water_valve; lamp light
  washer washing_machine; laundry washing; detergent washing_powder; dish_soap washing_up; toilet_paper toilet_roll loo_roll
  paper_towel kitchen_roll; cling_film plastic_wrap; foil tinfoil; napkin serviette; tissue kleenex; cutlery silverware
  pan skillet; cup mug; jug pitcher; tin can; bbq barbecue grill; spanner wrench; allen_key hex_key; tape sellotape
  lock padlock; alarm detector; cable cord lead wire; box carton crate; remote clicker; shovel spade; fertiliser fertilizer

  nappy diaper; pushchair stroller buggy pram; dummy pacifier soother; dog puppy pup; cat kitten kitty; rabbit bunny; leash lead
  trainers sneakers runners; trousers pants slacks; jumper sweater pullover; coat jacket; wellies wellingtons rain_boots
  underwear knickers undies boxers; pyjamas pajamas pjs; swimsuit swimming_costume bathing_suit trunks; robe dressing_gown
  shirt tee top; hat cap beanie; gloves mittens; clothes clothing outfit; zip zipper; umbrella brolly; perfume fragrance cologne scent
  handbag purse; wallet purse; backpack rucksack; suitcase luggage baggage; jewellery jewelry; makeup cosmetics

  car vehicle auto; bike bicycle cycle; motorbike motorcycle; truck lorry; taxi cab uber; bus coach; train rail railway
  subway underground tube metro; plane airplane aeroplane flight; petrol gas gasoline fuel; tyre tire; boot trunk; bonnet hood
  windscreen windshield; motorway highway freeway; pavement sidewalk; car_park parking; number_plate license_plate registration reg
  mot inspection; caravan camper rv; holiday vacation vacay hols; trip journey travel; hotel accommodation motel
  booking reservation; timetable schedule rota roster; beach seaside; sea ocean; gps satnav

  phone mobile cell cellphone telephone tel; call phone; text sms message msg; tv television telly; computer pc laptop
  tablet ipad; wifi internet broadband wireless; router modem; password pw pwd passcode passphrase login
  code pin combination combo passcode; username login; usb flash_drive thumb_drive memory_stick usb_stick pendrive
  headphones earphones earbuds headset airpods; charger adapter adaptor; monitor screen display; copier photocopier
  photo picture pic photograph image; video vid clip; movie film; series show; song track tune; website site webpage
  link url; app application; document doc; paperwork papers documents; folder binder file; ink toner cartridge
  presentation slides deck; spreadsheet excel; podcast pod; book novel; magazine mag; concert gig; football soccer

  money cash; price cost fee charge rate; salary wage pay paycheck payslip; bill invoice; refund reimbursement; cheque check
  account acct; tax hmrc irs; pension retirement 401k; excess deductible; warranty guarantee; insurance policy
  lease tenancy; contract agreement; subscription membership; voucher coupon gift_card; discount deal offer; atm cashpoint
  buy purchase; lend loan borrow; owe debt; shop store; supermarket grocery; cart trolley; parcel package delivery; post mail
  postcode zip_code; job work; cv resume; meeting mtg; appointment appt apt; deadline due; id identification; licence license permit
  university uni college; class lesson course lecture; exam test quiz; homework hw assignment; thesis dissertation; essay paper
  maths math mathematics; statistics stats; laboratory lab; department dept; term semester; grade mark; pe gym; eraser rubber

  birthday bday dob; christmas xmas; anniversary anniv; gift present pressie prezzie; party celebration; autumn fall
  number num; reference ref; confirmation conf; extension ext; address addr; information info details; advert ad advertisement
  size dimensions measurements; width wide; length long; height tall; depth deep; quantity qty amount; maximum max; minimum min
  hour hr; minute min; week wk; year yr; tomorrow tmrw; street st; road rd; avenue ave; government govt; temperature temp
  kilogram kilo kg; pound lb; ounce oz; litre liter; metre meter; kilometre kilometer km; teaspoon tsp; tablespoon tbsp
  monday mon; tuesday tue tues; wednesday wed weds; thursday thu thur thurs; friday fri; saturday sat; sunday sun
  january jan; february feb; march mar; april apr; june jun; july jul; august aug; september sep sept; october oct; november nov; december dec
  fix repair mend; broken faulty; leak drip; spare extra backup; lose misplace missing; start begin; end finish expire
  recommend suggest rec; favourite favorite fave fav; big large; small little; clean wash; cheap inexpensive

  aubergine eggplant; courgette zucchini; coriander cilantro; rocket arugula; scallion spring_onion green_onion; beetroot beet
  chickpea garbanzo; prawn shrimp; mince ground_beef; biscuit cookie; sweets candy; chips fries; crisps chips; jam jelly
  porridge oatmeal oats; dessert pudding; vegetable veg veggie; potato spud; chocolate choc; soda pop fizzy_drink; pasta spaghetti noodles
  yoghurt yogurt; cornflour cornstarch; icing frosting; bread loaf; sandwich sarnie; pb peanut_butter; alcohol booze liquor; beer ale lager
  takeaway takeout; dinner supper; restaurant diner bistro; cafe coffee_shop; pub bar; coffee latte espresso cappuccino

  colour color; grey gray; centre center; theatre theater; flavour flavor; organise organize; programme program; catalogue catalog
  aluminium aluminum; mould mold; cosy cozy; doughnut donut; chilli chili; kerb curb; diary planner journal; labour labor
  harbour harbor; fibre fiber; behaviour behavior; enquiry inquiry; moustache mustache; cinema movies; queue line
`;
