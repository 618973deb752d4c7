/**
 * The preset DEFLATE dictionary: text that most records contain, which shortens a link and its QR
 * code. It is part of the link format, so a change makes every existing link unreadable.
 */
export const LINK_DICTIONARY = [
  '{"practicals":[{"id":"","method":{"direction":"intoMaterial","otherMedium":{"materialId":"',
  '"},"angleReference":"normal","resolutionDeg":1},"readings":[{"incidenceText":"10",',
  '"refractionText":"","isExcluded":false}],"referenceMedium":null}]}',
  '{"sequences":[{"id":"","steps":[{"id":1,"name":"","caption":"","setup":{"type":"lab",',
  '"bench":{"surroundings":{"materialId":"air","name":"Air","refractiveIndex":1,"cauchyB":0,',
  '"category":"Gas","transmissionClass":"visible"},"objects":[{"id":"","kind":"ray",',
  '"center":{"x":0,"y":0},"headingDeg":0,"wavelengthNm":null},"width":"height":"radius":',
  '"rayCount":"sideLength":"length":"focalLength":"medium":{"materialId":"',
  '}],"hasPartialReflections":false,"markedHit":null}',
  '{"customMaterials":[{"id":"","nD":1.5,"cauchyB":0.0042,"category":"Custom",',
  '"description":"","updatedAt":"2027-01-01T00:00:00.000Z"}]}',
  '"media":{"":{"materialId":"crown-glass","name":"Crown glass","refractiveIndex":1.522,',
  '"cauchyB":0.004611},"":{"materialId":"water","name":"Water","refractiveIndex":1.333,',
  '"cauchyB":0.003059}}","type":"prism","experimentId":"prism","materialId":null,',
  '"materialName":null,"nD":1.52,"cauchyB":0.0042,"apexDeg":60,"entryDeg":50,',
  '"showDeviationChart":false,"showColorTable":false}}]}',
  '{"setups":[{"id":"","createdAt":"2027-01-01T00:00:00.000Z","name":"","type":"lab",',
  '"experimentId":"boundary","topMaterialId":"air","topMaterialName":"Air","n1":1,',
  '"topCauchyB":0,"bottomMaterialId":"water","bottomMaterialName":"Water","n2":1.333,',
  '"bottomCauchyB":0.003059,"incidenceDeg":45,"values":{"answerMode":"all",',
  '"showProtractor":false,"protractorIndex":0,"showWaves":false,"areWavesPaused":false,',
  '"showPartialReflection":true,"showWavelength":false,"wavelengthNm":589,',
  '"showPolarization":false,"polarization":"unpolarized","showRefractionChart":false,',
  '"showReflectanceChart":false}}]}',
].join('');
