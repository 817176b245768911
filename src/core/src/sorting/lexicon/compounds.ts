import { anyOf, phrases } from '../language/phrases'
import { CHEESES, FRUIT, HERBS, MEAT, NUTS, VEGETABLES } from './goods'

const CAKES =
  'cake|cakes|muffin|muffins|pie|pies|cookies|biscuits|scones|pancakes|cupcakes'

/**
 * Names of one thing whose words could be taken for two. Only singulars lead
 * them: "apple juice" is one item, and "apples juice" is two.
 */
export const COMPOUNDS = phrases(`
  mac|macaroni and|n cheese, half and half, fish and chips, sweet and sour, hot and sour
  salt and vinegar crisps|chips?, cheese and onion crisps|chips|pasty, cream and onion chips|crisps|dip
  salt and pepper shaker|shakers|grinder|grinders|mill|mills, oil and vinegar dressing
  head and shoulders shampoo?, arm and hammer detergent|toothpaste?, ben and jerrys ice?
  m and ms, johnson and johnson
  black and decker *, bath and body *, flea and tick *, cold and flu *, cough and cold *
  pork and beans, cookies and cream ice?, gin and tonic, fruit and nut chocolate|granola?, spic and span, a and w
  bread and butter pickles|pudding, wash and go, rock and roll, nuts and bolts, pots and pans
  bed and breakfast, hook and loop, weed and feed, surf and turf, chips and dip bowl
  ham|tomato|leek|carrot|chicken|steak|lemon|honey|spinach|butter and * soup|pie|sandwich|sandwiches|tea|quiche|ravioli
  ${anyOf(FRUIT)} juice|jam|jelly|yogurt|yoghurt|smoothie|syrup|squash|soda|marmalade|chutney|${CAKES}
  ${anyOf(FRUIT)} ${anyOf(FRUIT)} juice|jam|yogurt|smoothie|soda|seltzer|tea
  ${anyOf(VEGETABLES)}|${anyOf(MEAT)}|noodle|miso soup|broth
  chicken|beef|pork|turkey|lamb|veggie|salmon|tuna|bean burger|burgers|sausage|sausages|mince|steak|steaks|meatballs|gravy|pie|dumplings
  ${anyOf(NUTS)}|coconut butter|milk|flour|oil|creamer, ${anyOf(CHEESES)}|cream cheese
  ${anyOf(HERBS)}|ginger|lemon|fruit|ice|peach tea, olive|avocado|vegetable|corn|fish|chilli|chili oil
  chocolate|vanilla|carrot|ginger|cinnamon|pumpkin|oatmeal|pecan|rice|fish|crab|sponge ${CAKES}
  chocolate|vanilla|strawberry|mint|coffee|mango|pistachio? ice cream, ice lollies|pack|packs
  chocolate milk|chips|pudding|syrup, milk|mint chocolate, chocolate chip *, vanilla yogurt|yoghurt|sugar
  ${anyOf(MEAT)}|cheese|egg|salad|veggie sandwich|sandwiches|pizza|tacos|sushi
  apple cider, cider|wine|rice vinegar, rice noodles|wine|pudding|flour|crackers|krispies
  coconut|tonic|soda water, coconut|salad cream, ginger ale|beer, egg noodles|whites|salad|mayo
  potato|tortilla|corn|pita|kale|banana|veggie chips, corn|flour tortillas|tortilla, corn syrup|flour|bread
  garlic|banana|pita|pitta|naan|sourdough|raisin|sandwich|ciabatta bread, cinnamon raisin|buns
  burger|hamburger|hotdog|brioche bun|buns, raisin|onion|blueberry bagels, hot dog|dogs buns?
  cherry|plum|grape|beef tomatoes|tomato, coffee|vanilla|jelly|cocoa|chili|edamame beans|bean
  chili|chilli|jalapeno|lemon pepper|peppers, romaine lettuce, chestnut|oyster mushrooms
  potato|pasta|fruit|bean salad, garlic|celery|onion salt, honey mustard, turkey bacon, garlic butter
  ramen noodles, penne pasta, crab|sandwich|hamburger|taco meat, fruit snacks, sugar snap peas
  sugar|salt|nut|egg|oil|meat free, honey roast|roasted|nut *, vitamin a|b|c|d|e|d3|b12
  laptop|ipad|camera|battery|kindle charger|battery|adapter|stand, coffee|tea mug|mugs|table|grounds
  tea towel|towels, water balloons, ink|marker|highlighter pen|pens, spray paint, cake candles|flour
  bread flour, stamp book, pencil sharpener, soap bar, paper towel|towels|plates|napkins|cups|bags|clips
  toilet|kitchen roll|paper, roast beef|chicken|potatoes, dish soap|detergent|towels|sponge|sponges
  bar|liquid soap, liquid detergent, food colouring|coloring, gel pens, tape measure, pot noodle|noodles
  post it|its notes?, all purpose, q tips, make up, washing up liquid, pull ups, leave in conditioner
  corn on the cob, roll on, over the counter, two|2|three|3|all in one|1, tuna in oil|brine|water
  cup|pan cakes, clothes pegs|pins|hangers, board game|games, toy car|cars, paint thinner|samples
  flip flops, cheese grater, potato|vegetable peeler, tea kettle, udon noodles, chalk paint
  drywall|wood screws, horseradish|antiseptic cream, pomegranate molasses, beef|turkey jerky
  ${anyOf(FRUIT)} sorbet, seaweed salad|snacks, plantain chips, glitter glue, bulgur wheat
  blue|blu tack, hole punch, meeting|calendar invite`)
