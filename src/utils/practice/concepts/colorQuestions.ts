import type { ConceptQuestions } from './conceptTemplates';

export const COLOR_QUESTIONS: ConceptQuestions = {
  originOfColors: {
    question: 'A prism turns white light into a spectrum. Where do the colours come from?',
    answer: 'They were already in the white light',
    explanation:
      'The glass has a slightly different index for each frequency, so it sends each one in its own direction.',
    misconceptions: {
      'The glass adds them to the light':
        'Then a second prism would add more. Newton showed that it can merge them back into white.',
      'The glass changes the light’s frequency':
        'No boundary changes a frequency. Each colour leaves with the one that it had.',
      'Different thicknesses of glass make different colours':
        'A narrow beam gives the same spectrum near the tip of the prism as near its base.',
    },
  },
  mostDeviatedColor: {
    question: 'Which colour does a glass prism turn most, and why?',
    answer: 'Violet, because it is slowest in glass',
    explanation:
      'The index of glass is higher for violet than for any other colour. The greatest change of speed gives the greatest bend.',
    misconceptions: {
      'Violet, because it is fastest in glass':
        'A higher frequency does not mean a higher speed. A large bend needs a large drop in speed.',
      'Red, because its wavelength is longest':
        'Long waves spread out most after a narrow gap, but a prism works by refraction. Ask which colour changes speed most.',
      'Red, because it has least energy to resist':
        'Light is not pushed off course like a ball. Only the index for that colour matters.',
    },
  },
  laserThroughPrism: {
    question: 'A beam of pure green laser light passes through a prism. What comes out?',
    answer: 'One green beam, in a new direction',
    explanation:
      'A single frequency has a single index, so the beam is refracted without being spread.',
    misconceptions: {
      'A full spectrum': 'A prism sorts the colours that it is given. It cannot make new ones.',
      'Blue and yellow beams':
        'Paints mix like that. Pure green light is one frequency, not a mixture.',
      'One green beam, in the same direction':
        'There are no colours to separate, but the light still changes speed at each face.',
    },
  },
  speedsInVacuum: {
    question: 'Red and violet light set off together through a vacuum. Which arrives first?',
    answer: 'They arrive together',
    explanation: 'All light has the same speed in a vacuum. Dispersion needs a material.',
    misconceptions: {
      'Violet, because its frequency is higher':
        'Its wavelength is shorter by the same factor, and speed is frequency times wavelength.',
      'Red, because its waves are longer':
        'Its frequency is lower by the same factor, and speed is frequency times wavelength.',
      'Whichever is brighter':
        'Brightness is the energy that arrives each second. It has no effect on the speed.',
    },
  },
  windowWithoutSpectrum: {
    question: 'Why does a window pane not throw a spectrum as a prism does?',
    answer: 'Its second face undoes the bend of the first',
    explanation:
      'The faces are parallel, so all the colours leave parallel and overlap as white light again.',
    misconceptions: {
      'Window glass has the same index for all colours':
        'All glass disperses light. A prism cut from a window would work well.',
      'It is too thin to refract light':
        'Refraction happens at a surface, however thin the glass behind it.',
      'Light is split only at a sharp corner':
        'The beam need not touch the prism’s corner. It is split at a flat face.',
    },
  },
  prismDirection: {
    question:
      'A ray goes through a triangular glass prism in air. Inside, it runs parallel to the base. How is it turned?',
    answer: 'Towards the base at both faces',
    explanation:
      'It bends towards one normal and away from the other. The normals are tilted opposite ways, so the two bends add up.',
    misconceptions: {
      'Towards the base, then back to its first direction':
        'That needs parallel faces. Draw the normal of each face separately.',
      'Towards the tip at both faces':
        'That would be a prism of lower index than its surroundings, such as air inside glass.',
      'Only at the first face':
        'It also meets the second face at a slant, and its speed changes there too.',
    },
  },
  rainbowDirection: {
    question: 'Where must the Sun be when you see a rainbow in the rain ahead?',
    answer: 'Behind you, fairly low',
    explanation:
      'The drops send the sunlight back, so you see the bow about 42° from the shadow of your head.',
    misconceptions: {
      'In front of you, beyond the rain':
        'The drops are not prisms that you look through. The light of the bow is reflected inside them.',
      'Straight overhead':
        'The bow is centred on your head’s shadow, so it would be below the horizon.',
      'Anywhere, as the bow is at a fixed spot':
        'A rainbow is a direction, not an object. It moves when you or the Sun move.',
    },
  },
  rainbowPath: {
    question: 'What happens to sunlight in a raindrop to make the main rainbow?',
    answer: 'Refraction, partial reflection, refraction',
    explanation:
      'The two refractions separate the colours, and one weak reflection at the back returns them.',
    misconceptions: {
      'Refraction, total internal reflection, refraction':
        'Many books say so, but the ray meets the back at about 40°, below water’s critical angle of 48.6°.',
      'Two refractions and no reflection':
        'That light carries on away from the Sun. It does not come back towards you.',
      'One reflection from the front of the drop':
        'Reflection sends all colours the same way, so it cannot separate them.',
    },
  },
  spearFishing: {
    question: 'From the bank you see a fish in a pond. Where is it really?',
    answer: 'Deeper than it looks',
    explanation:
      'Its light bends away from the normal on leaving the water. Traced straight back, the rays meet above the fish.',
    misconceptions: {
      'Shallower than it looks':
        'That swaps the fish and its image. Follow a ray from the fish to your eye, then extend it straight back.',
      'Exactly where it looks':
        'Your brain assumes that light travels straight, but this light turned at the surface.',
      'Just under the point where its light leaves the water':
        'The light was already slanting before it reached the surface.',
    },
  },
  laserAtCoin: {
    question:
      'You see a coin at a slant on the bottom of a pool. Where do you aim a laser pointer, held by your eye, to light it up?',
    answer: 'Straight at the coin that you see',
    explanation:
      'Light paths are reversible. The beam bends at the surface and retraces the path of the light from the coin.',
    misconceptions: {
      'Below the coin that you see':
        'That is right for a stick, which goes straight on. The beam is refracted.',
      'Above the coin that you see':
        'The beam does bend downwards, but the coin that you see is already raised by the same refraction.',
      'Nowhere, as the beam is totally reflected':
        'Light going from air into water is never totally reflected.',
    },
  },
  bentStraw: {
    question: 'Why does a straw look bent where it enters a drink?',
    answer: 'Light from the straw bends as it leaves the drink',
    explanation:
      'Each point under the surface is seen higher than it is, so that part of the straw seems to tilt upwards.',
    misconceptions: {
      'Light from your eyes bends as it enters the drink':
        'Eyes send out nothing. You see by the light that comes into them.',
      'Light from the lamp bends on its way to the straw':
        'It does, but that only lights the straw. Where you see it depends on the light that comes from it.',
      'You see its reflection in the surface':
        'A reflection would show the dry part again. The bent part is the wet one.',
    },
  },
  mirage: {
    question: 'What is the “water” that you see far ahead on a hot, dry road?',
    answer: 'Light from the sky, bent by hot air',
    explanation:
      'The hot air near the road has a lower index, so glancing rays curve up to your eye and seem to come from the ground.',
    misconceptions: {
      'A trick of a tired brain':
        'A camera records it too, so the light really does come from that direction.',
      'Water vapour rising from the road':
        'Vapour is invisible, and mirages are common over the driest deserts.',
      'A reflection in melted tar':
        'Mirages also appear over sand and concrete, and vanish as you come near.',
    },
  },
};
