import { wordSet } from '../language/phrases'

export const FRUIT = `
  apple apricot avocado banana berry blackberry blackcurrant blueberry cantaloupe
  cherry clementine coconut cranberry fig fruit grape grapefruit kiwi lemon lime
  mandarin mango melon nectarine orange papaya peach pear pineapple plum pomegranate
  prune raisin raspberry rhubarb satsuma strawberry sultana tangerine watermelon`

export const VEGETABLES = `
  artichoke arugula asparagus aubergine bean beet beetroot broccoli cabbage carrot
  cauliflower celery chard chickpea chili chilli choy corn courgette cucumber edamame
  eggplant fennel garlic ginger jalapeno kale leek lentil lettuce mushroom okra olive
  onion parsnip pea pepper potato pumpkin radish rocket romaine scallion shallot
  spinach sprout squash swede sweetcorn tomato turnip veg vegetable veggie watercress
  yam zucchini`

export const MEAT = `
  bacon beef chicken chorizo clam cod crab duck fish haddock ham lamb lobster mackerel
  meat pepperoni pork prawn salami salmon sausage shrimp tilapia trout tuna turkey veal`

export const NUTS = `
  almond cashew chestnut hazelnut macadamia nut peanut pecan pistachio walnut`

export const CHEESES = `
  brie camembert cheddar feta gouda gruyere halloumi mascarpone mozzarella paneer
  parmesan provolone ricotta stilton asiago edam emmental gorgonzola havarti pecorino`

export const HERBS = `
  basil cardamom chamomile chive cilantro cinnamon coriander cumin dill herb mint
  nutmeg oregano paprika parsley peppermint rosemary saffron sage thyme turmeric vanilla`

/** Things that can be a whole item, in the singular where they have one. */
export const GOODS = wordSet(`
  ${FRUIT} ${VEGETABLES} ${MEAT} ${NUTS} ${CHEESES} ${HERBS}
  andouille bratwurst kielbasa venison
  anchovy brisket burger hamburger hotdog lunchmeat meatball mince mussel oyster
  pancetta pastrami prosciutto sardine scallop steak tempeh tofu
  butter buttermilk cheese cream creamer custard egg ghee kefir margarine milk yoghurt yogurt
  bagel baguette biscuit bread breadcrumb brioche brownie bun cake ciabatta cookie
  cracker croissant crouton crumpet cupcake donut doughnut macaron macaroon muffin naan
  pancake pastry pie pita pitta scone sourdough taco toast tortilla waffle
  barley cereal cheerios cornflakes cornflour cornstarch couscous flour gnocchi granola
  lasagna lasagne linguine macaroni muesli noodle oatmeal oats pasta penne polenta
  porridge quinoa ramen ravioli rice spaghetti sugar sweetener tortellini yeast
  broth caper chutney cocoa coleslaw gherkin gravy guacamole honey houmous hummus jam
  jelly ketchup kimchi marmalade marmite mayo mayonnaise miso mustard nutella oil passata
  pesto pickle ranch relish salad salsa salt sauerkraut soup spice sriracha syrup tahini vinegar
  candy chips chocolate crisps dessert dumpling fries gum ice icecream marshmallow
  nachos oreo pizza popcorn popsicle pretzel pudding sandwich snack sushi sweets
  ale beer bourbon brandy champagne cider coffee coke cola espresso gatorade gin juice
  kombucha lager lemonade matcha pepsi prosecco rum seltzer smoothie soda sprite tea teabag
  tequila tonic vodka water whiskey whisky wine
  advil antihistamine aspirin bandage bandaid conditioner condom deodorant diaper floss
  formula ibuprofen inhaler insulin kleenex lipstick lotion makeup mascara medication meds
  melatonin moisturiser moisturizer mouthwash multivitamin nappy painkiller paracetamol
  perfume plaster prescription razor shampoo soap sunblock suncream sunscreen tampon
  thermometer tissue toiletries toothbrush toothpaste tweezers tylenol vaseline vitamin
  battery bleach broom bucket candle charcoal clingfilm compost detergent disinfectant
  firewood foil hanger lightbulb lighter matches mop mulch napkin propane sponge windex
  balloon binder calculator crayon envelope eraser folder glue highlighter ink marker
  notebook notepad pen pencil postcard ribbon ruler scissors sellotape sharpie stamp
  stapler staples sticker textbook toner flowers roses tulips gas petrol diesel
  bolt caulk drill flashlight hammer hinge hose ladder nails paint pliers plywood primer rope
  sandpaper screw screwdriver shovel torch wrench
  adapter adaptor camera charger earbuds earplugs headphones ipad keyboard kindle laptop
  backpack blanket duvet keys passport pillow sunglasses tent towel umbrella wallet
  belt boots cleats coat gloves goggles hat helmet hoodie jacket jeans jumper leggings pajamas
  pants pyjamas raincoat sandals scarf shirt shoes shorts slippers sneakers socks sweater
  swimsuit trainers trousers underwear cutlery forks knives mug plates spoons
  celeriac chicory collards daikon endive galangal jicama kohlrabi lemongrass radicchio
  rutabaga tomatillo currants guava honeydew kumquat lychee persimmon plantain quince tamarind
  allspice anise cayenne fenugreek horseradish marjoram peppercorn sumac tarragon wasabi zaatar
  aioli gochujang harissa hoisin mirin molasses tabasco tamari tapenade treacle tzatziki
  bulgur cornmeal farro fettuccine fusilli gelatin gelatine grits millet nori orzo rigatoni
  seaweed semolina tagliatelle tapioca udon burrata labneh lard manchego quark seitan shortening
  calamari falafel flatbread focaccia halibut hashbrowns jerky samosa squid sprinkles sorbet stevia
  antacid antiseptic aftershave blush chapstick concealer cologne eyeliner eyeshadow gauze
  hairbrush hairspray laxative loofah lozenge pacifier probiotic qtips serum
  colander corkscrew dustpan grater kettle ladle peeler saucepan sieve skewer skillet spatula
  thermos toaster tongs toothpick tupperware whisk ziplocs cushion curtains doormat lamp
  pillowcase plunger rug tablecloth vase confetti streamers glitter chalk cardstock clipboard
  labels paperclip protractor thumbtack buttons needles thread velcro yarn zipper
  acetone antifreeze chisel clamp coolant dowel drywall fertiliser fertilizer fuse gasket gravel
  grout kindling perlite putty rake rivet sealant shears solder spackle spanner trowel turpentine
  twine varnish weedkiller wheelbarrow binoculars compass hammock headlamp lantern snorkel tarp
  tripod mouse webcam beanie bikini blazer blouse bra cardigan mittens skirt tights tshirt wellies`)

/** Nouns that finish the goods before them: "coffee filters", "soy sauce". */
export const GOODS_ENDINGS = wordSet(`
  aid bag ball balm bar base bit blade board bone bottle bowl box breast brush bud bulb
  cable capsule card cartridge case chop chunk cleaner clip cloth clothes clove cone
  container cord cover crumb crust cube cup cutlet dip dish dispenser dough dressing drink
  drop drumstick essence extract fillet film filter finger flake food freshener gear gel
  glasses greens grinder guard holder kit leaves leg lid liner liquid litter loin machine
  maker mask mat medicine mix nugget opener pad pan paper paste pellet pill pod polish pot
  powder puree remover repellent rib ring roast roll roller sanitiser sanitizer sauce
  seasoning seed sheet shell slice softener soil solution spray spread starch stick stock
  strip supplement supplies swab tablet tape tender thigh toy tray treat wash wedge wing
  wipe wrap lube grease wax scrub rinse filler`)

export const UNITS = wordSet(`
  bag bar block bottle box bunch bundle can carton case clove container crate cup dozen
  g gal gallon gram head jar jug kg kilo kilogram l lb liter litre loaf loaves ml ounce
  oz pack package packet pair piece pint pot pound punnet quart ream roll sachet sack set
  sheet slice stick tablespoon teaspoon tin tray tub tube`)

export const QUANTITY_WORDS = wordSet(
  'half couple few several more extra dozen hundred'
)

/** Words that describe goods and are never goods themselves. */
export const DESCRIPTIONS = wordSet(`
  red green blue yellow black white brown pink purple grey gray gold silver dark light
  big small large medium little long short new old fresh frozen dried canned tinned
  smoked sliced ground whole plain organic sweet sour hot cold still sparkling salted
  unsalted spare front rear left right indoor outdoor`)

/** These look like plurals, yet describe the next word: "physics textbook". */
export const PLURAL_DESCRIPTIONS = wordSet(`
  sports mens womens ladies boys girls childrens christmas xmas brussels physics maths
  economics statistics electronics arts drinks valentines mothers fathers`)
