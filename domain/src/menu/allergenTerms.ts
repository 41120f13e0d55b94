/**
 * French, Quebec and English food terms, as comma-separated lists. Case, accents and plurals do not matter.
 * The longest matching term wins, so a phrase must be listed under every allergen that it suggests.
 */

import type { Allergen } from '../records/dish';

/** Wheat implies gluten, so the gluten list holds only the other sources. */
export const TERMS_BY_ALLERGEN: Record<Allergen, string> = {
  peanuts: `arachide, cacahuète, cacahouète, pinotte, peanut, groundnut, satay, saté, pad thaï, mamba, mafé, kung pao`,
  treeNuts: `noix, amande, amandine, cajou, noisette, aveline, pacane, pécan, pistache, macadamia, macadam, pignon,
    pralin, praliné, massepain, frangipane, crème d'amande, nougat, nougatine, gianduja, nutella, pesto, romesco,
    orgeat, amaretti, amaretto, baklava, macaron, dukkah, nut, almond, cashew, hazelnut, filbert, pistachio, walnut,
    marzipan, financier, dacquoise, paris-brest, torrone, biscotti, mortadelle, mortadella, muhammara, korma, waldorf,
    frangelico, crème de noisette, crème de pistache`,
  sesame: `sésame, tahini, tahin, tahina, tahiné, houmous, hoummos, hummus, halva, gomasio, zaatar, za'atar,
    baba ganoush, baba ghanouj, dukkah, furikake, bagel, humus, houmos, hoummous, wakamé, togarashi`,
  milk: `lait, laitier, beurre, beurre noisette, noisette de beurre, babeurre, crème, crème d'amande, crème anglaise,
    crème brûlée, crème pâtissière, fromage, yogourt, yaourt, yoghourt, kéfir, labneh, ghee, lactosérum, lactose,
    caséine, caséinate, chantilly, béchamel, alfredo, hollandaise, béarnaise, gratin, gratiné, gratinée, poutine,
    ganache, caramel, chocolat blanc, dulce de leche, gelato, tzatziki, pesto, césar, ranch, brioche, croissant, crêpe,
    gaufre, quiche, frangipane, tiramisu, cheddar, mozzarella, parmesan, parmigiano, grana padano, pecorino, romano,
    brie, camembert, féta, ricotta, mascarpone, gruyère, emmental, gouda, comté, chèvre, bocconcini, burrata, provolone,
    gorgonzola, roquefort, halloumi, havarti, paneer, raclette, oka, milk, dairy, butter, buttermilk, buttercream,
    cream, cheese, cheesecake, yogurt, yoghurt, whey, casein, custard, white chocolate, caesar, pancake, waffle, bleu,
    suisse, swiss, migneron, riopelle, pied-de-vent, louis d'or, mamirolle, reblochon, tomme, manchego, asiago, fontina,
    taleggio, boursin, fior di latte, stracciatella, latte, cappuccino, lait de poule, mornay, sauce rosée, raïta,
    aligot, tartiflette, dauphinois, fondue, risotto, arancini, chaudrée, chowder, bisque, velouté, crémeux, crémeuse,
    boudin, margarine, panna cotta, flan, cossetarde, fudge, brownie, financier, profiterole, crème de noisette,
    crème de pistache`,
  eggs: `œuf, omelette, mayonnaise, mayo, dijonnaise, aïoli, rémoulade, sauce tartare, hollandaise, béarnaise, césar,
    meringue, macaron, sabayon, quiche, frittata, carbonara, brioche, crêpe, gaufre, gâteau, pain doré, frangipane,
    tiramisu, crème d'amande, crème anglaise, crème brûlée, crème pâtissière, albumine, lysozyme, egg, eggnog, yolk,
    omelet, albumin, custard, tartar sauce, caesar, cake, pancake, waffle, french toast, lait de poule, gribiche,
    kewpie, pâte fraîche, fresh pasta, soufflé, flan, cossetarde, pavlova, île flottante, clafoutis, brownie, financier,
    dacquoise, profiterole`,
  fish: `poisson, saumon, thon, morue, cabillaud, truite, omble, aiglefin, églefin, flétan, turbot, sole, plie, tilapia,
    anchois, sardine, maquereau, hareng, éperlan, capelan, filet de doré, doré jaune, brochet, perchaude, esturgeon,
    espadon, goberge, sébaste, vivaneau, dorade, daurade, lotte, anguille, bar rayé, loup de mer, mahi, pangasius,
    gravlax, caviar, tobiko, masago, surimi, bonite, dashi, nuoc mam, worcestershire, césar, fruit de mer, fish, salmon,
    tuna, cod, trout, arctic char, haddock, halibut, anchovy, anchovies, mackerel, herring, smelt, walleye, pickerel,
    pike, perch, sturgeon, swordfish, catfish, monkfish, pollock, snapper, bass, eel, lox, roe, bonito, caesar, seafood,
    corégone, poulamon, touladi, ouananiche, achigan, barbotte, merlu, raie, branzino, hamachi, basa, bacalhau,
    brandade, accra, acra, bottarga, poutargue, tarama, bouillabaisse, puttanesca, tonnato, tapenade, kimchi,
    sauce anglaise`,
  crustaceans: `crustacé, crevette, homard, crabe, langouste, langoustine, écrevisse, scampi, gambas, bisque,
    fruit de mer, crustacean, shrimp, prawn, lobster, crab, crabmeat, crayfish, crawfish, shellfish, seafood, kimchi,
    sauce xo`,
  molluscs: `mollusque, moule, huître, pétoncle, saint-jacques, st-jacques, palourde, mactre, mye, bourgot, buccin,
    bigorneau, calmar, calamar, encornet, pieuvre, poulpe, seiche, escargot, ormeau, clamato, fruit de mer, mollusc,
    mollusk, mussel, oyster, scallop, clam, whelk, squid, calamari, octopus, cuttlefish, snail, abalone, shellfish,
    seafood, couteau de mer, coque, quahog, lambi, vongole, sauce xo`,
  soy: `soya, soja, sauce soya, sauce soja, sauce de soya, sauce de soja, tofu, tempeh, edamame, miso, tamari, shoyu,
    teriyaki, hoisin, ponzu, gochujang, natto, protéine végétale texturée, soy, soybean, soy sauce, soya sauce,
    général tao, general tso, tataki, yuba, doenjang, lécithine, lecithin, margarine`,
  wheat: `blé, froment, triticale, épeautre, kamut, farro, farine, semoule, couscous, boulgour, taboulé, seitan, pain,
    pain doré, baguette, ciabatta, focaccia, bagel, brioche, croissant, pita, naan, tortilla, croûton, croûte,
    chapelure, panko, panure, pané, panée, tempura, pâte, abaisse, phyllo, filo, feuilleté, pizza, tarte, tourtière,
    quiche, nouille, spaghetti, spaghettini, macaroni, linguine, fettuccine, tagliatelle, pappardelle, penne, fusilli,
    rigatoni, lasagne, ravioli, tortellini, gnocchi, orzo, ramen, udon, soba, wonton, biscuit, craquelin, graham,
    gâteau, beigne, beignet, muffin, crêpe, gaufre, pouding chômeur, béchamel, roux, sauce brune, sauce à poutine,
    sauce soya, sauce soja, sauce de soya, sauce de soja, shoyu, teriyaki, hoisin, ponzu, wheat, durum, spelt, flour,
    semolina, bulgur, tabbouleh, bread, breaded, breadcrumb, flatbread, sourdough, bun, toast, french toast, dough,
    batter, pastry, pastries, pasta, noodle, lasagna, dumpling, cookie, cracker, pretzel, cake, donut, doughnut,
    pancake, waffle, gravy, soy sauce, soya sauce, cipaille, cipâte, boulette, ragoût de patte, guédille, guedille,
    pogo, hot chicken, hot-dog, ploye, bannique, bannock, pet de sœur, grand-père, croustade, crumble, chausson,
    vol-au-vent, velouté, burger, hamburger, cheeseburger, sandwich, sous-marin, panini, wrap, croque-monsieur,
    crostini, bruschetta, croquette, arancini, accra, acra, schnitzel, cavatelli, orecchiette, bucatini, linguini,
    fettucine, fettuccini, cannelloni, farfalle, rotini, gemelli, agnolotti, spätzle, pierogi, gyoza, bao,
    rouleau impérial, rouleaux impériaux, empanada, samosa, freekeh, général tao, general tso, brownie, financier,
    profiterole, biscotti, tiramisu, scone, sablé, churro`,
  mustard: `moutarde, dijon, dijonnaise, mayonnaise, mayo, rémoulade, sauce tartare, vinaigrette, césar, mustard,
    tartar sauce, caesar, gribiche, ravigote, mostarda, kewpie`,
  gluten: `gluten, orge, seigle, avoine, gruau, malt, bière, granola, muesli, barley, rye, oat, oatmeal, malted, beer, ale,
    lager, stout`,
  sulphites: `sulfite, bisulfite, métabisulfite, vin, porto, xérès, madère, marsala, vermouth, champagne, cidre,
    balsamique, fruit séché, raisin sec, abricot séché, abricot sec, tomate séchée, marasquin, sulphite, metabisulphite,
    wine, sherry, cider, balsamic, dried fruit, dried apricot, dried tomato, dried tomatoes, sultana, maraschino,
    canneberge séchée, figue séchée, raisin de Corinthe, dried cranberries, verjus, prosecco, mistelle`,
};

/** Folded words that are a food only as a name's first word: "doré" is a fish, but not in "oignons dorés". */
export const ALLERGEN_BY_LEADING_WORD = new Map<string, Allergen>([
  ['dore', 'fish'],
]);

/** Phrases that contain an allergen term and suggest nothing. */
export const NEUTRAL_TERMS = `blé d'Inde, blé noir, cochon de lait, veau de lait, agneau de lait, haricot beurre,
  pomme noisette, pomme de terre noisette, noisette d'agneau, noisette de veau, noisette de cerf, pain de sucre,
  laitue beurre, sans lactose, pâté chinois, pâté de foie, pâté de campagne, pâte ferme, pâte semi-ferme, pâte molle,
  pâte dure, pâte persillée, croûte fleurie, croûte lavée, courge spaghetti, sucre roux, sauce à pizza,
  sauce à spaghetti, bière de gingembre, bière d'épinette, lactose free, butter bean, butter lettuce, cream of tartar,
  egg plant, oyster mushroom, crab apple, spaghetti squash, pizza sauce, spaghetti sauce, pasta sauce, ginger ale,
  ginger beer, root beer, à la coque, lécithine de tournesol, sunflower lecithin, swiss chard`;

/** A product made from one of these sources, as in "beurre d'arachide" or "rice flour", suggests only what the source does. */
export const DERIVED_PRODUCTS = [
  {
    pattern: '{product} de {source}',
    products: 'lait, beurre, crème, yogourt, fromage',
    sources: `arachide, cacahuète, pinotte, peanut, noix, amande, cajou, noisette, pistache, sésame, soya, soja, avoine,
      riz, coco, noix de coco, chanvre, tournesol, cacao, karité, tartre, balsamique, cassis`,
  },
  {
    pattern: '{product} de {source}',
    products: 'beurre',
    sources: 'érable, pomme',
  },
  {
    pattern: '{product} de {source}',
    products: 'farine, semoule, pâte, nouille, tortilla',
    sources: `riz, maïs, sarrasin, quinoa, millet, sorgho, pois chiche, lentille, pomme de terre, manioc, tapioca, coco,
      noix de coco, châtaigne, amande, noisette, pistache, arachide, sésame, soya, soja, miso, avoine, orge, seigle,
      moutarde, tomate, cari, curry, piment, chili, ail, gingembre, tamarin, fruit, datte, vanille, anchois, crevette`,
  },
  {
    pattern: '{product} de {source}',
    products: 'noix',
    sources: 'coco, muscade, veau, beurre, pétoncle, saint-jacques, st-jacques',
  },
  {
    pattern: '{product} de {source}',
    products: 'œuf',
    sources: 'poisson, saumon, truite, corégone, capelan, hareng',
  },
  {
    pattern: '{source} {product}',
    products: 'milk, butter, cream, yogurt',
    sources: `peanut, nut, almond, cashew, hazelnut, sesame, soy, soya, oat, rice, coconut, hemp, sunflower`,
  },
  {
    pattern: '{source} {product}',
    products: 'butter',
    sources: 'cocoa, shea, maple, apple',
  },
  {
    pattern: '{source} {product}',
    products: 'flour, pasta, noodle, tortilla',
    sources: `rice, corn, buckwheat, quinoa, millet, sorghum, chickpea, lentil, potato, cassava, tapioca, coconut, almond,
      soy, oat, barley, rye`,
  },
];

/** Claims that cancel a suggestion for the food that they describe, as in "pain sans gluten". */
export const ABSENCE_CLAIMS: { terms: string; allergens: Allergen[] }[] = [
  { terms: 'sans gluten, gluten free', allergens: ['wheat', 'gluten'] },
  { terms: 'sans blé, wheat free', allergens: ['wheat'] },
  { terms: 'sans produit laitier, dairy free', allergens: ['milk'] },
  { terms: 'sans œuf, egg free', allergens: ['eggs'] },
  { terms: 'sans arachide, peanut free', allergens: ['peanuts'] },
  { terms: 'sans noix, nut free', allergens: ['treeNuts'] },
  {
    terms: 'végane, végétalien, végétalienne, vegan',
    allergens: ['milk', 'eggs', 'fish'],
  },
];
