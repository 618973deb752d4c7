import type { ConceptQuestions } from './conceptTemplates';

export const BOUNDARY_QUESTIONS: ConceptQuestions = {
  constantQuantity: {
    question: 'Light passes from air into glass. Which of these stays the same?',
    answer: 'Its frequency',
    explanation:
      'Every crest that reaches the boundary starts one crest in the glass, so the number each second cannot change. The speed and the wavelength both fall.',
    misconceptions: {
      'Its speed':
        'The speed of light is a constant only in a vacuum. The refractive index says how many times slower it is in a material.',
      'Its wavelength':
        'The colour stays the same, but the wavelength does not. Slower crests bunch closer together.',
      'Its brightness':
        'Even clear glass reflects a little of the light, so the ray that enters is dimmer.',
    },
  },
  causeOfBending: {
    question: 'Why does a slanting ray change direction as it enters water?',
    answer: 'One side of each wavefront slows down first',
    explanation:
      'The side that is still in the air covers more ground in the same time, so the wavefront swings round. The ray is at right angles to it, and turns too.',
    misconceptions: {
      'The water attracts the light towards itself':
        'Newton thought so. A pull would make light faster in water, and measurements show that it is slower.',
      'The light bounces off the water molecules':
        'Random collisions would scatter the beam in all directions. It stays as one sharp ray.',
      'The light loses energy and sags':
        'The ray turns once, at the surface, and is straight after that. A dim ray and a bright one turn equally.',
    },
  },
  normalIncidence: {
    question: 'A ray enters a glass block along the normal. What happens to it?',
    answer: 'It slows down and keeps its direction',
    explanation:
      'The whole of each wavefront enters at the same moment, so it slows without swinging round.',
    misconceptions: {
      'It keeps its speed and its direction':
        'Light can change speed without bending. The speed depends on the material, whatever the angle.',
      'It slows down and bends':
        'Which way would it bend? Neither side of the wavefront reaches the glass first.',
      'It is all reflected straight back':
        'That is what a mirror does. Glass reflects only a small part of the light that meets it head-on.',
    },
  },
  angleFromSurface: {
    question:
      'A ray in air makes an angle of 30° with the surface of a pond. What is its angle of incidence?',
    answer: '60°',
    explanation:
      'Angles in optics are measured from the normal, which is at right angles to the surface.',
    misconceptions: {
      '30°':
        'That is the angle to the surface. The angle of incidence is measured from another line.',
      '120°':
        'That is the angle between the incident and reflected rays. The normal lies halfway between them.',
      'It depends on the water’s index':
        'The index decides the angle of refraction. The angle of incidence is set before the ray arrives.',
    },
  },
  leavingGlass: {
    question: 'A slanting ray passes out of glass into air. What does it do?',
    answer: 'It speeds up and bends away from the normal',
    explanation:
      'Air has the lower index. The angle to the normal is always larger on the side where light is faster.',
    misconceptions: {
      'It speeds up and bends towards the normal':
        'A bend towards the normal goes with slowing down. This ray retraces the path of one that enters the glass.',
      'It stays slow, since nothing pushes it':
        'Light is not slowed by friction and needs no push. Its speed is set by the medium that it is in.',
      'It slows down again and bends again':
        'A boundary is not an obstacle that takes some speed each time. Compare the two indices.',
    },
  },
  doubledAngle: {
    question:
      'A ray entering glass (n = 1.5) at 30° is refracted at 19.5°. What happens to the angle of refraction if the angle of incidence is doubled?',
    answer: 'It grows, but to less than double',
    explanation:
      'It is the sines that are in proportion, and doubling an angle does not double its sine. The ray is now refracted at 35.3°.',
    misconceptions: {
      'It doubles too':
        'That is nearly true for very small angles only. Snell’s law keeps the ratio of the sines constant.',
      'It also grows by 30°':
        'Glass does not turn every ray by the same amount. The more slanting the ray, the more it is turned.',
      'It stays the same, as the glass has not changed':
        'The index belongs to the glass. The angle of refraction also depends on how the ray arrives.',
    },
  },
  indexAndAngle: {
    question:
      'A student increases the angle of incidence on a glass block. What happens to the block’s refractive index?',
    answer: 'It stays the same, because both sines rise',
    explanation:
      'The index is a property of the glass. Both sines grow by the same factor, so their ratio does not change.',
    misconceptions: {
      'It rises, because the sine of that angle rises':
        'The sine of the angle of refraction rises too. Think about their ratio.',
      'It rises, because the ray is turned more':
        'The ray is turned more, but the index compares speeds of light, not amounts of turning.',
      'It falls, because less light gets in':
        'More light is reflected at a slant, but the index is not a measure of how much gets through.',
    },
  },
  opticalDensity: {
    question:
      'Olive oil floats on water, yet it has the higher refractive index. In which is light slower?',
    answer: 'In the oil, because its index is higher',
    explanation:
      'A higher index always means slower light. “Optically denser” refers to the index, not to mass per volume.',
    misconceptions: {
      'In the water, because it is denser':
        'Mass density and optical density are different things. They often go together, but not here.',
      'In the water, because its index is lower':
        'The speed is c divided by the index, so a lower index gives a higher speed.',
      'In neither, because both are transparent':
        'Transparency says how much light gets through, not how fast it travels.',
    },
  },
  parallelBlock: {
    question:
      'A slanting ray goes right through a rectangular glass block in air, and out of the opposite face. How does it come out?',
    answer: 'Parallel to its first direction, shifted sideways',
    explanation:
      'The second face undoes the bend at the first. In between, the ray has travelled in a different direction, which shifts it.',
    misconceptions: {
      'Exactly along its original line':
        'Inside the block it heads another way, and nothing brings it back to that line.',
      'Bent twice as much as at the first face':
        'Entering and leaving bend the ray opposite ways. The bends can add up only when the faces are not parallel.',
      'In the direction that it had inside the glass':
        'The speed changes again at the second face, so the ray bends there too.',
    },
  },
  matchedIndex: {
    question: 'A glass rod seems to vanish when it is lowered into a clear oil. Why?',
    answer: 'The oil and the glass have the same index',
    explanation:
      'We see clear things by the light that they bend and reflect. With no change of index, there is neither.',
    misconceptions: {
      'Light is trapped in the rod by total reflection':
        'Total reflection makes a surface look like a mirror, which would be easy to see.',
      'The oil absorbs the light from the rod':
        'The oil is clear: a metal rod in it stays in plain view.',
      'The oil bends the light round the rod':
        'Light travels in straight lines through a uniform liquid. It goes through the rod, not round it.',
    },
  },
  colorUnderWater: {
    question:
      'Red light of wavelength 650 nm in air has a wavelength of 488 nm in water. What colour does a diver see?',
    answer: 'Red, the same as in air',
    explanation:
      'The eye responds to frequency, which no boundary changes. Colour charts quote the wavelength in a vacuum.',
    misconceptions: {
      'Blue-green, the colour of 488 nm':
        'Colour charts are for wavelengths in a vacuum. Ask which property of the wave reaches the retina unchanged.',
      'A whole spectrum':
        'Refraction only separates colours that are already there. This light has a single frequency.',
      'None, as slower light is infrared':
        'Slowing down does not lower the frequency. The crests arrive just as often, closer together.',
    },
  },
  whereLightBends: {
    question: 'Where does a slanting ray bend on its way through a uniform glass block?',
    answer: 'Only at the two surfaces',
    explanation:
      'Light bends where its speed changes. Inside the glass the speed is constant, so the path is straight.',
    misconceptions: {
      'Gradually, all the way through':
        'A curved path needs an index that varies from point to point, as in the air over a hot road.',
      'Once, in the middle':
        'Lens diagrams draw one bend at the centre line as a shortcut. Nothing happens to the light there.',
      'Only where it enters': 'Speeding up turns a wavefront just as slowing down does.',
    },
  },
};
