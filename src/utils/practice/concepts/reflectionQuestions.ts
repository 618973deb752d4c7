import type { ConceptQuestions } from './conceptTemplates';

export const REFLECTION_QUESTIONS: ConceptQuestions = {
  conditions: {
    question: 'When is a ray totally internally reflected?',
    answer: 'Heading for a lower index, above the critical angle',
    explanation:
      'Only then would Snell’s law need a sine that no angle has. There is no refracted ray, so all the light is reflected.',
    misconceptions: {
      'Heading for a higher index, at a large angle':
        'That ray bends towards the normal, so there is always a direction for it to take.',
      'Heading for a lower index, below the critical angle':
        'Angles are measured from the normal. A small angle is nearly head-on, and that light gets out.',
      'Heading for a lower index, at any angle':
        'Then no light could leave a pond, and you would never see a fish.',
    },
  },
  atCriticalAngle: {
    question:
      'The angle of incidence inside a glass block is raised to just below the critical angle. Where does the refracted ray go?',
    answer: 'Almost along the surface',
    explanation:
      'The critical angle is the angle of incidence for which the angle of refraction reaches a right angle.',
    misconceptions: {
      'Almost along the normal':
        'The angle of refraction is nearly a right angle, but it is measured from the normal, not from the surface.',
      'Out at the critical angle':
        'The critical angle is inside the glass. The ray in the air is always further from the normal.',
      'Back into the glass':
        'The ray that returns is the reflected one, and it was there all along. A refracted ray crosses the boundary.',
    },
  },
  belowCriticalAngle: {
    question:
      'A ray in glass (n = 1.5) meets the air at 30°. The critical angle is 41.8°. What happens to the light?',
    answer: 'Most is refracted and a little is reflected',
    explanation:
      'Even below the critical angle, the surface reflects a little of the light. Here it is 5.5%.',
    misconceptions: {
      'All of it is refracted':
        'Reflection does not switch on at the critical angle. You can see yourself in a window even head-on.',
      'All of it is reflected': 'That needs an angle of incidence above the critical angle.',
      'Half is refracted and half is reflected':
        'Two rays need not share equally. The reflection is strong only very near the critical angle.',
    },
  },
  reflectedDirection: {
    question:
      'A ray in water meets the surface at 55° to the normal. The critical angle is 48.6°. At what angle to the normal does it travel next?',
    answer: '55°, in the water',
    explanation:
      'It is totally reflected, and obeys the ordinary law of reflection: the two angles are equal.',
    misconceptions: {
      '48.6°, in the water':
        'The critical angle decides whether the reflection is total. It does not set the direction.',
      '90°, along the surface':
        'That is the limit reached at the critical angle itself. Beyond it there is no refracted ray.',
      '35°, in the water': 'That is the angle between the ray and the surface.',
    },
  },
  diamondSparkle: {
    question: 'Why does a cut diamond send back more light than a glass copy?',
    answer: 'Its critical angle is smaller',
    explanation:
      'Its critical angle is only 24.4°, so most rays that reach its back facets are totally reflected towards the top.',
    misconceptions: {
      'Its critical angle is larger':
        'Rays are trapped above the critical angle, so a larger one would trap fewer of them.',
      'Light travels faster in it':
        'Diamond has a very high index, so light is unusually slow in it.',
      'It is harder, so light bounces off it better':
        'Light does not bounce like a ball. Reflection depends on the indices and the angle.',
    },
  },
  criticalAngleInWater: {
    question:
      'Glass (n = 1.5) has a critical angle of 41.8° in air. What happens to that angle when the glass is put in water?',
    answer: 'It becomes larger',
    explanation:
      'The indices are now closer, so a ray bends less and must slant more to graze the surface. The angle becomes 62.7°.',
    misconceptions: {
      'It stays the same':
        'A critical angle belongs to a pair of media. Tables give it against air.',
      'It becomes smaller':
        'A higher index inside makes it smaller. Here it is the index outside that has risen.',
      'There is no longer a critical angle':
        'The second medium need not be air. Any lower index will do.',
    },
  },
  cladding: {
    question: 'What must be true of the cladding round the core of an optical fibre?',
    answer: 'Its index is lower than the core’s',
    explanation:
      'Light in the core is then heading for a lower index, and is totally reflected at a glancing angle.',
    misconceptions: {
      'Its index is higher than the core’s':
        'A higher index is not a stronger wall. Light can always be refracted into it.',
      'It is silvered like a mirror':
        'A metal mirror absorbs a little at each of the countless reflections. The signal would soon be gone.',
      'It is opaque, so that light cannot leak':
        'An opaque layer would absorb the light instead of returning it. Real cladding is clear.',
    },
  },
  fibrePath: {
    question: 'In the ray model, how does light follow a gently bent fibre with a uniform core?',
    answer: 'In straight lines, reflecting at the wall',
    explanation:
      'It meets the wall above the critical angle each time. A sharp bend lowers that angle and lets light out.',
    misconceptions: {
      'It curves with the fibre, like water in a hose':
        'In a uniform material nothing turns a ray. Its direction changes only at a boundary.',
      'It is refracted back in at the wall':
        'Refracted light crosses the boundary, so it would be lost from the core.',
      'It runs down a hollow channel':
        'An ordinary fibre is solid. A core of air would have the lower index, and could not trap the ray.',
    },
  },
  periscopePrism: {
    question:
      'Light meets the long face of a periscope’s glass prism (n = 1.5) from inside, at 45°. Why does that face need no silvering?',
    answer: 'The ray is above the critical angle',
    explanation:
      'The critical angle of this glass is 41.8°, so the bare face reflects all the light, which is more than silver does.',
    misconceptions: {
      'Any clear material reflects totally at 45°':
        'It depends on the index. Water’s critical angle is 48.6°, so a prism of water would leak.',
      'Polished glass reflects most light anyway':
        'Head-on, the same polished face reflects only 4%.',
      'The ray is refracted through a right angle':
        'A refracted ray would leave the glass there. This one stays inside.',
    },
  },
  snellWindow: {
    question: 'A diver looks up at a calm surface. How does the sky appear?',
    answer: 'All of it is squeezed into a circle overhead',
    explanation:
      'Light from the horizon is refracted to 48.6° from the vertical. Outside that circle, the surface mirrors what is below.',
    misconceptions: {
      'Only its middle shows, as low light is totally reflected':
        'Light going from air into water is never totally reflected. Some enters from every direction.',
      'Just as it does from above the water':
        'Every slanting ray is turned towards the vertical as it enters.',
      'It is hidden, as the whole surface is a mirror':
        'The surface is a perfect mirror only beyond the critical angle, and straight up is well within it.',
    },
  },
  brewsterReflection: {
    question:
      'Sunlight meets a lake at Brewster’s angle. What is special about the reflected light?',
    answer: 'It is completely polarised',
    explanation:
      'Only vibrations parallel to the surface are reflected, so polarising sunglasses can remove the glare. For water the angle is 53.1°.',
    misconceptions: {
      'It contains all of the light':
        'That is total internal reflection, which cannot happen from air. Most of this light enters the lake.',
      'There is none': 'That is true for one polarisation only, and sunlight is a mixture of both.',
      'It is at right angles to the incident ray':
        'There is a right angle, but it is between the reflected and refracted rays.',
    },
  },
  calculatorError: {
    question:
      'For a ray going from glass (n = 1.5) towards air at 60°, Snell’s law gives sin θ₂ = 1.30. What does that mean?',
    answer: 'There is no refracted ray',
    explanation:
      'No angle has such a sine. The ray is beyond the critical angle, and is totally reflected.',
    misconceptions: {
      'The indices must be swapped':
        'Swapping them gives a number, but for a different ray: one that enters the glass.',
      'The ray is refracted by more than a right angle':
        'Past a right angle the sine falls again. It never gets this large.',
      'The light is absorbed at the surface':
        'Clear glass and air absorb almost nothing. The light has to go somewhere.',
    },
  },
};
